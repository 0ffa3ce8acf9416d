import { useTranslation } from 'react-i18next';
import { usePinUnlock } from '../../api/services/Lock.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { pinSchema } from '../../store/lockPin';
import { Button, Card, ErrorNotice } from '../ui';
import PinField from './PinField';

const PinUnlock = ({ userId }) => {
  const { t } = useTranslation();
  const { mutate: unlock, error, isPending } = usePinUnlock(userId);
  const { control, handleSubmit, reset } = useSchemaForm(pinSchema, { pin: '' });
  const submitPin = handleSubmit(values => unlock(values, { onError: () => reset() }));

  if (error?.reason === 'pinBlocked') return <ErrorNotice error={error} />;
  return (
    <Card gap="lg">
      <PinField control={control} name="pin" label={t('lock.pin')} onSubmitEditing={submitPin} />
      {error && <ErrorNotice error={error} />}
      <Button
        icon="lock-open-outline"
        label={t('lock.unlock')}
        isLoading={isPending}
        onPress={submitPin}
      />
    </Card>
  );
};

export default PinUnlock;
