import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDateInZone } from '../../../functions/domain/time';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { usePendingMessages } from '../../store/unsentMessageStore';
import { COLORS, SPACING } from '../../theme';
import { formatDisciplines } from '../../utils/formatDisciplines';
import { Avatar, Card, CountBadge, Row, Stack, StatusPill, Text } from '../ui';

const ThreadCard = ({ thread, onPress }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { timeZone, formatTime, formatRelativeDay } = useTimeFormat();
  const { name, disciplines, isAssigned, lastMessageAt, preview, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const hasFailedMessage = usePendingMessages(thread.id).some(({ status }) => status === 'failed');

  const formatSubtitle = () => {
    if (user.role === 'therapist') return null;
    return isAssigned ? formatDisciplines(disciplines) : t('messages.formerTherapist');
  };
  const formatPreview = () => {
    if (!preview) return t('messages.startThread');
    const text = preview.text || t('messages.photo');
    return preview.senderId === user.id ? t('messages.ownPreview', { text }) : text;
  };
  const formatLastMessageTime = () => {
    if (!lastMessageAt) return null;
    const isToday = getDateInZone(lastMessageAt, timeZone) === getDateInZone(Date.now(), timeZone);
    return isToday ? formatTime(lastMessageAt) : formatRelativeDay(lastMessageAt);
  };

  const subtitle = formatSubtitle();
  const previewText = formatPreview();
  const timeText = formatLastMessageTime();
  const unreadText = isUnread && t('messages.unreadCount', { count: unreadCount });
  const failureText = hasFailedMessage && t('messages.statuses.failed');
  const label = [name, subtitle, failureText, unreadText, timeText, previewText]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={label} tone={isUnread ? 'tint' : undefined} onPress={onPress}>
      <Row align="flex-start">
        <Avatar name={name} size={48} />
        <Stack gap="none" isFlexible>
          <Row gap="sm" align="baseline">
            <Stack isFlexible>
              <Text variant="bodyStrong" numberOfLines={3}>
                {name}
              </Text>
            </Stack>
            {timeText && (
              <Text variant="small" align="right" isMuted style={styles.time}>
                {timeText}
              </Text>
            )}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="small" color={isAssigned ? COLORS.action : COLORS.textSecondary}>
              {subtitle}
            </Text>
          )}
          <Row gap="sm" style={styles.previewRow}>
            <Text isMuted={!isUnread} numberOfLines={2} style={styles.preview}>
              {previewText}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
          {failureText && (
            <StatusPill tone="danger" icon="alert-circle-outline" label={failureText} />
          )}
        </Stack>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  time: { maxWidth: '50%' },
  previewRow: { marginTop: SPACING.xs },
  preview: { flex: 1 },
});

export default ThreadCard;
