import { useTranslation } from 'react-i18next';
import { usePushRegistration } from '../../api/services/Push.Service';
import { getDevice } from '../../config/runtime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button, Notice } from '../ui';

/** Explains why this phone gets no push. Renders nothing when it is registered. */
const PushRegistrationNotice = () => {
  const { t } = useTranslation();
  // Always stale, so that it checks again when the user returns from the phone's Settings.
  const { data, isError, refetch } = usePushRegistration(useCurrentUser().id, { staleTime: 0 });

  if (!data && isError) {
    return (
      <Notice tone="attention" message={t('notifications.registrationFailed')}>
        <Button variant="outlined" label={t('common.retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!data || data.isAllowed) return null;
  return (
    <Notice tone="attention" icon="bell-off-outline" message={t('notifications.blocked')}>
      <Button
        variant="outlined"
        label={t('notifications.openSettings')}
        onPress={() => getDevice().permissions.openSettings()}
      />
    </Notice>
  );
};

export default PushRegistrationNotice;
