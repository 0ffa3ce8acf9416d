import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../theme';
import StoredImage from '../image/StoredImage';
import { Button, Row } from '../ui';
import Overlay from '../ui/Overlay';

const ZOOM_SCALE = 2.5;

/** Full screen. Zoom is a button, since a pinch needs a second hand. */
const PhotoViewer = ({ imageId, onClose }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const verticalScrollRef = useRef(null);
  const horizontalScrollRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);

  const scale = isZoomed ? ZOOM_SCALE : 1;
  const centerPhoto = () => {
    verticalScrollRef.current?.scrollTo({ y: (height * (scale - 1)) / 2, animated: false });
    horizontalScrollRef.current?.scrollTo({ x: (width * (scale - 1)) / 2, animated: false });
  };

  return (
    <Overlay
      role="dialog"
      label={t('messages.photo')}
      onClose={onClose}
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView ref={verticalScrollRef} tabIndex={0}>
        <ScrollView
          ref={horizontalScrollRef}
          tabIndex={0}
          horizontal
          onContentSizeChange={centerPhoto}
        >
          <StoredImage
            imageId={imageId}
            label={t('messages.photo')}
            size="full"
            resizeMode="contain"
            style={[styles.viewer, { width: width * scale, height: height * scale }]}
          />
        </ScrollView>
      </ScrollView>
      <Row
        justify="center"
        canWrap
        style={[styles.actions, { bottom: insets.bottom + SPACING.lg }]}
      >
        <Button
          variant="inverse"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'messages.zoomOut' : 'messages.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <Button variant="inverse" icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  viewer: { backgroundColor: COLORS.callPage },
  actions: { position: 'absolute', left: SIZES.gutter, right: SIZES.gutter },
});

export default PhotoViewer;
