import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS, SPACING } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';
import FailedMessageActions from './FailedMessageActions';
import MessagePhoto, { PHOTO_WIDTH } from './MessagePhoto';

const BUBBLE_RADIUS = 14;
const STATUS_ICONS = { sending: 'clock-outline', sent: 'check', read: 'check-all' };

const MessageFooter = ({ message: { createdAt, isOwn, status } }) => {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const statusColor = status === 'read' ? COLORS.action : COLORS.textSecondary;
  return (
    <Row accessible gap="sm" canWrap>
      <Text variant="small" isMuted>
        {formatTime(createdAt)}
      </Text>
      {isOwn && (
        <Row gap="xs">
          <Icon name={STATUS_ICONS[status]} size={16} color={statusColor} />
          <Text variant="small" color={statusColor}>
            {t(`messages.statuses.${status}`)}
          </Text>
        </Row>
      )}
    </Row>
  );
};

/** Takes the fields of a buildMessageRows row as props, so that `memo` skips unchanged rows. */
const MessageBubble = ({ otherPartyName, onOpenPhoto, onRetry, ...message }) => {
  const { t } = useTranslation();
  const { isOwn, text, status } = message;
  const hasPhoto = Boolean(message.image ?? message.attachment);
  return (
    <Stack testID="message-bubble" gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        {hasPhoto && <MessagePhoto message={message} onOpen={onOpenPhoto} />}
        {text !== '' && (
          <Text
            selectable
            accessibilityHint={isOwn ? t('messages.you') : otherPartyName}
            color={isOwn ? COLORS.onAction : COLORS.text}
            style={[styles.text, hasPhoto && styles.caption]}
          >
            {text}
          </Text>
        )}
      </View>
      {status === 'failed' ? (
        <FailedMessageActions message={message} onRetry={onRetry} />
      ) : (
        <MessageFooter message={message} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%', padding: SPACING.xs, borderRadius: BUBBLE_RADIUS },
  own: { borderBottomRightRadius: 0, backgroundColor: COLORS.action },
  received: {
    borderBottomLeftRadius: 0,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  text: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  caption: { maxWidth: PHOTO_WIDTH },
});

export default memo(MessageBubble);
