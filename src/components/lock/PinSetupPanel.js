import { useTranslation } from 'react-i18next';
import { useSavePin } from '../../api/services/Lock.Service';
import { useEndSession } from '../../api/services/Session.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newPinSchema } from '../../store/lockPin';
import { Button, Card, ErrorNotice } from '../ui';
import LockFrame from './LockFrame';
import PinField from './PinField';

const PinSetupPanel = ({ userId }) => {
  const { t } = useTranslation();
  const { mutate: savePin, error, isPending } = useSavePin(userId);
  const endSession = useEndSession();
  const { control, handleSubmit } = useSchemaForm(newPinSchema, { pin: '', confirmation: '' });
  const submitPin = handleSubmit(values => savePin(values));

  return (
    <LockFrame title={t('lock.setupTitle')} message={t('lock.setupMessage')}>
      <Card gap="lg">
        <PinField control={control} name="pin" label={t('lock.newPin')} />
        <PinField
          control={control}
          name="confirmation"
          label={t('lock.repeatPin')}
          onSubmitEditing={submitPin}
        />
        {error && <ErrorNotice error={error} />}
        <Button label={t('lock.savePin')} isLoading={isPending} onPress={submitPin} />
      </Card>
      <Button
        variant="text"
        label={t('lock.signOut')}
        isLoading={endSession.isPending}
        onPress={() => endSession.mutate()}
      />
    </LockFrame>
  );
};

export default PinSetupPanel;
