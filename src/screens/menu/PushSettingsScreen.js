import { useTranslation } from 'react-i18next';
import PushSettings from '../../components/notification/PushSettings';
import { EmptyState, Screen } from '../../components/ui';
import { getPushGateway } from '../../config/runtime';

const PushSettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('menu.Notifications')} isForm>
      {getPushGateway() ? (
        <PushSettings />
      ) : (
        <EmptyState
          icon="bell-off-outline"
          title={t('notifications.unavailable')}
          message={t('notifications.unavailableHint')}
        />
      )}
    </Screen>
  );
};

export default PushSettingsScreen;
