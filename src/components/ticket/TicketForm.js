import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TICKET_CATEGORIES, ticketSchema } from '../../../functions/domain/tickets/form';
import { useCreateTicket } from '../../api/services/Ticket.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { Button, Card, ErrorNotice, FormChipGroup, FormTextField, Notice } from '../ui';

const TicketForm = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const creation = useCreateTicket(useCurrentUser().id);
  const { control, handleSubmit, reset, watch } = useSchemaForm(ticketSchema, {
    category: 'question',
    text: '',
  });
  useUnsavedGuard(watch('text').trim() !== '');

  const handleCreated = () => {
    reset();
    Keyboard.dismiss();
    showToast(t('support.sent'));
  };

  const submitTicket = ({ category, text }) => {
    const failedInput = creation.isError ? creation.variables : null;
    const isRetry = failedInput?.text === text && failedInput.category === category;
    const clientId = isRetry ? failedInput.clientId : createClientId();
    creation.mutate({ clientId, category, text }, { onSuccess: handleCreated });
  };

  return (
    <Card gap="lg">
      <FormChipGroup
        control={control}
        name="category"
        label={t('support.category')}
        options={TICKET_CATEGORIES.map(value => ({
          value,
          label: t(`support.categories.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('support.text')}
        hint={t('support.textHint')}
        multiline
      />
      <ErrorNotice error={creation.error} />
      {isOnline ? (
        <Button
          label={t('support.submit')}
          isLoading={creation.isPending}
          onPress={handleSubmit(submitTicket)}
        />
      ) : (
        <Notice tone="neutral" icon="wifi-off" message={t('errors.offline')} />
      )}
    </Card>
  );
};

export default TicketForm;
