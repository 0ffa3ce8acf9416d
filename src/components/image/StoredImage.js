import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useStoredImage } from '../../api/services/Image.Service';
import { COLORS } from '../../theme';
import { Icon } from '../ui';

/** `style` must size the frame. `size` is 'thumbnail' (640 px) or 'full' (1,600 px). */
const StoredImage = ({
  imageId,
  label,
  size = 'thumbnail',
  resizeMode = 'cover',
  isPersisted = false,
  style,
}) => {
  const { t } = useTranslation();
  const { data: image, isFetching } = useStoredImage({ imageId, size, isPersisted });

  return (
    <View style={[styles.frame, style]}>
      {image && (
        <Image
          accessible
          aria-label={label}
          source={{ uri: image.uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!image && isFetching && (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.action} />
      )}
      {!image && !isFetching && (
        <View accessible role="img" aria-label={t('image.unavailable')}>
          <Icon name="image-off-outline" color={COLORS.textSecondary} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.sunken,
  },
});

export default StoredImage;
