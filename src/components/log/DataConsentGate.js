import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../config/navigationRef';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState, Screen } from '../ui';

/** The server refuses logs without data consent, so say that before the patient does the work. */
const DataConsentGate = ({ children }) => {
  const { t } = useTranslation();
  if (useCurrentUser().consentData) return children;
  return (
    <Screen title={t('tabs.Exercises')}>
      <EmptyState
        icon="shield-off-outline"
        tone="attention"
        title={t('logForm.consentTitle')}
        message={t('logForm.consentMessage')}
        actionLabel={t('logForm.openConsents')}
        onAction={() => navigateTo('Consents')}
      />
    </Screen>
  );
};

export default DataConsentGate;
