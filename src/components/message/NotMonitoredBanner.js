import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TONES } from '../../theme';
import { Icon, Row, Text } from '../ui';
import { ContentPaddingContext } from '../ui/contentLayout';

// The banner is pinned, so at the largest text sizes it must leave room for the messages.
const MAX_FONT_SCALE = 1.4;

const NotMonitoredBanner = () => {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContext(ContentPaddingContext);
  return (
    <Row gap="sm" style={[styles.banner, { paddingHorizontal }]}>
      <Icon name="information-outline" size={20} color={TONES.tint.color} />
      <Text
        variant="small"
        color={TONES.tint.color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('messages.notMonitored')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACING.sm, backgroundColor: TONES.tint.backgroundColor },
  text: { flex: 1 },
});

export default NotMonitoredBanner;
