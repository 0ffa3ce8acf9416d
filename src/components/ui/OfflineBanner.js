import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/connectivityStore';
import { COLORS, SPACING } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const OfflineBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={18} color={COLORS.attention} />
      <Text variant="smallStrong" color={COLORS.attention}>
        {t('common.offline')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.attentionBorder,
    backgroundColor: COLORS.attentionTint,
  },
});

export default OfflineBanner;
