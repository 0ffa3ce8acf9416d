import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toTemplateItems } from '../../../functions/domain/plans/draft';
import { templateSchema } from '../../../functions/domain/plans/schema';
import { useSaveTemplate } from '../../api/services/Library.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { Button, ErrorNotice, FormTextField, Sheet, Text } from '../ui';

const SaveTemplateSheet = ({ discipline, draft, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [id] = useState(createClientId);
  const saveTemplate = useSaveTemplate();
  const { control, handleSubmit, formState } = useSchemaForm(templateSchema, {
    title: '',
    discipline,
    precautions: draft.precautions,
    items: toTemplateItems(draft.items),
  });

  const submitForm = handleSubmit(fields =>
    saveTemplate.mutate(
      { ...fields, id },
      {
        onSuccess: () => {
          showToast(t('templates.saved'));
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet
      title={t('templates.saveAs')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={formState.errors.items ?? saveTemplate.error} />
          <Button
            label={t('templates.save')}
            isLoading={saveTemplate.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text isMuted>{t('templates.saveHint')}</Text>
      <FormTextField control={control} name="title" label={t('templates.name')} />
      <FormTextField
        control={control}
        name="precautions"
        label={t('plans.precautions')}
        hint={t('templates.precautionsHint')}
        multiline
      />
    </Sheet>
  );
};

export default SaveTemplateSheet;
