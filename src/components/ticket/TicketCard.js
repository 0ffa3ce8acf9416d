import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useIsOnline } from '../../store/connectivityStore';
import { Card, IconButton, Notice, Row, Stack, StatusPill, Text } from '../ui';

const STATUS_APPEARANCES = {
  open: { tone: 'attention', icon: 'clock-outline' },
  answered: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};

const TicketCard = ({ ticket, onDelete }) => {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useTimeFormat();
  const isOnline = useIsOnline();
  const { category, status, createdAt, text, reply } = ticket;
  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="xs" isFlexible>
          <Row gap="sm" canWrap>
            <Text variant="bodyStrong">{t(`support.categories.${category}`)}</Text>
            <StatusPill label={t(`support.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
          </Row>
          <Text variant="small" isMuted>
            {formatRelativeDay(createdAt)} · {formatTime(createdAt)}
          </Text>
        </Stack>
        <IconButton
          icon="trash-can-outline"
          label={t('support.delete')}
          isDisabled={!isOnline}
          onPress={onDelete}
        />
      </Row>
      <Text selectable>{text}</Text>
      {Boolean(reply) && <Notice icon="lifebuoy" title={t('support.reply')} message={reply} />}
    </Card>
  );
};

export default TicketCard;
