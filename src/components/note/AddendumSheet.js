import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addendumFormSchema } from '../../../functions/domain/notes/schema';
import { useAddAddendum } from '../../api/services/Note.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { Button, ErrorNotice, FormTextField, Sheet } from '../ui';

const AddendumSheet = ({ appointmentId, onClose }) => {
  const { t } = useTranslation();
  const [clientId, setClientId] = useState(createClientId);
  const addAddendum = useAddAddendum();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useSchemaForm(addendumFormSchema, { text: '' });
  useUnsavedGuard(isDirty);

  const submitAddendum = handleSubmit(({ text }) =>
    addAddendum.mutate(
      { appointmentId, clientId, text },
      {
        onSuccess: () => {
          showToast(t('note.addendum.added'));
          onClose();
        },
        // An earlier attempt with other text was stored, so the edited text needs its own id.
        onError: error => error.reason === 'addendumExists' && setClientId(createClientId()),
      },
    ),
  );

  return (
    <Sheet
      title={t('note.addendum.add')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          icon="draw-pen"
          label={t('note.addendum.sign')}
          isLoading={addAddendum.isPending}
          onPress={submitAddendum}
        />
      }
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('note.addendum.label')}
        hint={t('note.addendum.hint')}
      />
      <ErrorNotice error={addAddendum.error} />
    </Sheet>
  );
};

export default AddendumSheet;
