import { useTranslation } from 'react-i18next';
import { isHighPain } from '../../../functions/domain/logs/rules';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { createTimeFormat } from '../../utils/formatTime';
import { Card, Row, Stack, StatusPill, Text } from '../ui';

/** `timeZone` is the patient's, when a therapist is looking. `children` go below the log. */
const LogRow = ({ log, timeZone, children }) => {
  const { t } = useTranslation();
  const { language, timeZone: viewerTimeZone } = useTimeFormat();
  const { formatRelativeDay, formatTime } = createTimeFormat({
    language,
    timeZone: timeZone ?? viewerTimeZone,
  });
  const painStyle = isHighPain(log.pain)
    ? { tone: 'danger', icon: 'alert-outline' }
    : { tone: 'tint' };
  const setsLabel = log.dose
    ? t('logRow.setsOfDose', { done: log.setsDone, count: log.dose.sets })
    : t('logRow.sets', { count: log.setsDone });
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text variant="bodyStrong">{log.title[language]}</Text>
        <Text variant="small" isMuted>
          {formatRelativeDay(log.loggedAt)} · {formatTime(log.loggedAt)} · {setsLabel}
        </Text>
      </Stack>
      <Row gap="sm" canWrap>
        <StatusPill label={t('logRow.pain', { pain: log.pain })} {...painStyle} />
        <StatusPill label={t('logRow.difficulty', { difficulty: log.difficulty })} />
      </Row>
      {Boolean(log.note) && <Text>{log.note}</Text>}
      {children}
    </Card>
  );
};

export default LogRow;
