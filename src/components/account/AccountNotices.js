import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CONSENT_KINDS, CONSENTS } from '../../../functions/domain/accounts/consents';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button, Notice } from '../ui';
import TimeZoneNotice from './TimeZoneNotice';
import VerifyEmailNotice from './VerifyEmailNotice';

const WithdrawnConsentNotice = ({ patient }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawnKinds = CONSENT_KINDS.filter(kind => !patient[CONSENTS[kind].field]);
  if (withdrawnKinds.length === 0) return null;
  return (
    <Notice
      tone="attention"
      message={withdrawnKinds.map(kind => t(`consents.${kind}.paused`)).join(' ')}
    >
      <Button
        variant="outlined"
        label={t('accountNotices.reviewConsents')}
        onPress={() => navigation.navigate('Consents')}
      />
    </Notice>
  );
};

/** What the account needs from its owner, for the first screen of either role. Usually empty. */
const AccountNotices = () => {
  const user = useCurrentUser();
  return (
    <>
      {user.role === 'patient' && <WithdrawnConsentNotice patient={user} />}
      <VerifyEmailNotice />
      <TimeZoneNotice />
    </>
  );
};

export default AccountNotices;
