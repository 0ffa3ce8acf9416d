import { useTranslation } from 'react-i18next';
import { useStepBack } from '../../hooks/useStepBack';
import { Button, ErrorNotice, Notice, Screen } from '../ui';
import ConsentCard from './ConsentCard';

/** Asks a guardian who was named after sign-up to accept the consents in `kinds`. */
const GuardianConsentStep = ({ guardianName, kinds, isSaving, error, onAccept, onBack }) => {
  const { t } = useTranslation();
  useStepBack(onBack);

  return (
    <Screen title={t('account.guardian')} onBack={onBack}>
      <Notice
        tone="attention"
        icon="account-child-outline"
        message={t('signUp.guardianNotice', { name: guardianName })}
      />
      {kinds.map(kind => (
        <ConsentCard key={kind} kind={kind} />
      ))}
      <ErrorNotice error={error} />
      {/* Not in the footer, where a double tap on Save would accept the consents unread. */}
      <Button label={t('profile.agreeAndSave')} isLoading={isSaving} onPress={onAccept} />
    </Screen>
  );
};

export default GuardianConsentStep;
