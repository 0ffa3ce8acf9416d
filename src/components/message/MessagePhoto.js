import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';
import StoredImage from '../image/StoredImage';
import { StatusPill, Stack, Touchable } from '../ui';

export const PHOTO_WIDTH = 212;
const MIN_HEIGHT = 96;
const MAX_HEIGHT = 300;

const getFrameHeight = ({ width, height }) =>
  Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, (PHOTO_WIDTH * height) / width));

/** The stored `image` of a message, or the local `attachment` of one that is not stored yet. */
const MessagePhoto = ({ message: { image, attachment, status }, onOpen }) => {
  const { t } = useTranslation();
  if (image) {
    return (
      <Touchable aria-label={t('messages.openPhoto')} onPress={() => onOpen(image.id)}>
        <StoredImage
          imageId={image.id}
          label={t('messages.photo')}
          resizeMode="contain"
          style={[styles.frame, { height: getFrameHeight(image) }]}
        />
      </Touchable>
    );
  }
  return (
    <View style={[styles.frame, styles.localFrame]}>
      <Image
        accessible
        aria-label={t('messages.photo')}
        source={{ uri: attachment.uri }}
        style={StyleSheet.absoluteFill}
      />
      {status === 'sending' && (
        <Stack align="center" justify="center" isFlexible style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" color={COLORS.onAction} />
          <StatusPill label={t('image.uploading')} />
        </Stack>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: PHOTO_WIDTH, borderRadius: RADII.control, overflow: 'hidden' },
  localFrame: { height: PHOTO_WIDTH * 0.75, backgroundColor: COLORS.track },
  progress: { backgroundColor: COLORS.scrim },
});

export default MessagePhoto;
