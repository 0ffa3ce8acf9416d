import { useTranslation } from 'react-i18next';
import { isHighPain } from '../../../functions/domain/logs/rules';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { createTimeFormat } from '../../utils/formatTime';
import { Card, Row, Stack, StatusPill, Text } from '../ui';

/** `timeZone` is the patient's, when a therapist is looking. `children` are further pills. */
const LogRow = ({ log, timeZone, action, children }) => {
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
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{log.title[language]}</Text>
          <Text variant="small" isMuted>
            {formatRelativeDay(log.loggedAt)} · {formatTime(log.loggedAt)} · {setsLabel}
          </Text>
        </Stack>
        {action}
      </Row>
      <Row gap="sm" canWrap>
        <StatusPill label={t('logRow.pain', { pain: log.pain })} {...painStyle} />
        <StatusPill label={t('logRow.difficulty', { difficulty: log.difficulty })} />
        {children}
      </Row>
      {Boolean(log.note) && <Text>{log.note}</Text>}
    </Card>
  );
};

export default LogRow;
