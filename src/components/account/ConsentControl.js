import { useTranslation } from 'react-i18next';
import { isMinor } from '../../../functions/domain/accounts/age';
import { CONSENT_VERSION, CONSENTS } from '../../../functions/domain/accounts/consents';
import { getDateInZone } from '../../../functions/domain/time';
import { useConsentChange } from '../../api/services/Account.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { requestConfirmation } from '../../store/noticeStore';
import { Button, ErrorNotice, StatusPill } from '../ui';
import ConsentCard from './ConsentCard';

const ConsentControl = ({ kind }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { formatDate } = useTimeFormat();
  const consentChange = useConsentChange();
  const givenAt = user[CONSENTS[kind].field];

  const confirmChange = async () => {
    if (givenAt) {
      return requestConfirmation({
        title: t('consents.withdrawTitle'),
        message: t(`consents.${kind}.consequence`),
        confirmLabel: t('consents.confirmWithdraw'),
        isDestructive: true,
      });
    }
    if (!isMinor(user.dob, getDateInZone(Date.now(), user.timezone))) return true;
    return requestConfirmation({
      title: t('account.guardian'),
      message: t('signUp.guardianNotice', { name: user.guardianName }),
      confirmLabel: t(`consents.${kind}.agree`),
    });
  };

  const toggleConsent = async () => {
    if (await confirmChange()) {
      consentChange.mutate({ kind, isGiven: !givenAt, version: CONSENT_VERSION });
    }
  };

  const status = givenAt ? (
    <StatusPill
      tone="success"
      icon="check"
      label={t('consents.givenOn', { date: formatDate(givenAt) })}
    />
  ) : (
    <StatusPill tone="attention" icon="pause" label={t('consents.withdrawn')} />
  );

  return (
    <ConsentCard kind={kind} status={status}>
      <ErrorNotice error={consentChange.error} />
      <Button
        variant={givenAt ? 'danger' : 'filled'}
        label={t(givenAt ? 'consents.withdraw' : 'consents.give')}
        isLoading={consentChange.isPending}
        onPress={toggleConsent}
      />
    </ConsentCard>
  );
};

export default ConsentControl;
