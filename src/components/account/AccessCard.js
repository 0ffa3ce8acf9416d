import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Avatar, Card, Notice, Row, Stack, Text } from '../ui';

/** One person's activity on one day, as grouped by groupAccessEvents. */
const AccessCard = ({ group }) => {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  return (
    <Card gap="sm">
      <Row>
        <Avatar name={group.actorName} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{group.actorName}</Text>
          <Text variant="small" isMuted>
            {t('accessLog.lastAccess', {
              role: t(`roles.${group.actorRole}`),
              time: formatTime(group.lastAt),
            })}
          </Text>
        </Stack>
      </Row>
      {Object.entries(group.activities).map(([activity, recordTypes]) => (
        <Text key={activity}>
          <Text variant="bodyStrong">{t(`accessLog.activities.${activity}`)} </Text>
          {recordTypes.map(recordType => t(`accessLog.recordTypes.${recordType}`)).join(', ')}
        </Text>
      ))}
      {group.wasDenied && (
        <Notice tone="attention" icon="lock-outline" message={t('accessLog.denied')} />
      )}
    </Card>
  );
};

export default AccessCard;
