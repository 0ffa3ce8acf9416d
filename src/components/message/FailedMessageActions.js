import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../store/connectivityStore';
import { moveMessageToDraft } from '../../store/unsentMessageStore';
import { describeError } from '../../utils/describeError';
import { Button, Notice, Row } from '../ui';

// Sending the same file again would be refused again.
const IMAGE_REFUSAL_REASONS = [
  'imageTooLarge',
  'imageTooManyPixels',
  'notAnImage',
  'imageFormatUnsupported',
  'imageDamaged',
];

const FailedMessageActions = ({ message, onRetry }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t('messages.statuses.failed');
  const explanation = describeError(message.error);
  useAnnouncement(`${title}. ${explanation}`);

  return (
    <View style={styles.container}>
      <Notice role="alert" tone="danger" title={title} message={explanation}>
        {IMAGE_REFUSAL_REASONS.includes(message.error.reason) ? (
          <Button
            variant="outlined"
            label={t('image.remove')}
            onPress={() => moveMessageToDraft({ ...message, attachment: null })}
          />
        ) : (
          <Row gap="sm" canWrap>
            <Button
              variant="outlined"
              label={t('common.edit')}
              isFlexible
              onPress={() => moveMessageToDraft(message)}
            />
            <Button
              label={t('common.retry')}
              isFlexible
              isDisabled={!isOnline}
              onPress={() => onRetry(message)}
            />
          </Row>
        )}
      </Notice>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});

export default FailedMessageActions;
