import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../functions/domain/time';
import { isInsideNoticePeriod } from '../../../functions/domain/visits/changePolicy';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useIsOnline } from '../../store/connectivityStore';
import { COLORS } from '../../theme';
import { capitalizeText, formatVisitTime } from '../../utils/formatVisitTime';
import { Button, Card, ErrorNotice, Notice, Sheet, Stack, Text } from '../ui';
import VisitParty from '../visit/VisitParty';

// Repeating the same request cannot succeed after these refusals.
const SLOT_REASONS = ['slotTaken', 'slotNotOffered', 'slotInPast', 'slotOverlapsPatientVisit'];

const PatientNotices = ({ draft }) => {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);

  return (
    <>
      {!draft.isOnCareTeam && (
        <Notice
          tone="neutral"
          icon="shield-account-outline"
          message={t('booking.confirm.chartAccess', { name: draft.therapistName })}
        />
      )}
      {isInsideNoticePeriod(draft.startAt, now) ? (
        <Notice tone="attention" message={t('booking.confirm.insideNoticePeriod')} />
      ) : (
        <Text isMuted>{t('booking.confirm.changePolicy')}</Text>
      )}
    </>
  );
};

const ConfirmVisitSheet = ({ draft, confirmLabel, isSaving, error, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const timeFormat = useTimeFormat();
  const isOnline = useIsOnline();

  const footer = (
    <>
      <ErrorNotice error={error} />
      {SLOT_REASONS.includes(error?.reason) ? (
        <Button label={t('booking.confirm.chooseAnother')} onPress={onClose} />
      ) : (
        <Button
          label={confirmLabel}
          isLoading={isSaving}
          isDisabled={!isOnline}
          onPress={onConfirm}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('booking.confirm.title')} footer={footer} onClose={onClose}>
      <Card tone="tint">
        <Stack gap="none">
          <Text variant="subheading">
            {capitalizeText(timeFormat.formatDate(draft.startAt, 'long'))}
          </Text>
          <Text variant="display" color={COLORS.actionPressed}>
            {formatVisitTime(draft, timeFormat)}
          </Text>
        </Stack>
        <VisitParty visit={draft} />
      </Card>
      {role === 'patient' && <PatientNotices draft={draft} />}
    </Sheet>
  );
};

export default ConfirmVisitSheet;
