import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceUnlock } from '../../api/services/Lock.Service';
import { Button, ErrorNotice, Stack } from '../ui';

const DeviceUnlock = () => {
  const { t } = useTranslation();
  const { mutate: showPrompt, error, isPending } = useDeviceUnlock();

  // Once per lock. Prompting on every foreground would loop: closing the prompt is a foreground.
  useEffect(() => {
    showPrompt();
  }, [showPrompt]);

  return (
    <Stack>
      {error && <ErrorNotice error={error} />}
      <Button
        icon="lock-open-outline"
        label={t('lock.unlock')}
        isLoading={isPending}
        onPress={() => showPrompt()}
      />
    </Stack>
  );
};

export default DeviceUnlock;
