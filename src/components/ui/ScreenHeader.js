import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

// The header is pinned, so at the largest text sizes it must leave room for the content.
const MAX_FONT_SCALE = 1.4;

const ScreenHeader = ({ title, subtitle, action, onBack }) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Stack gap="none" isFlexible>
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" isMuted numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
});

export default ScreenHeader;
