import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import Text from './Text';

const MAX_COUNT = 99;

const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text variant="label" color={COLORS.onAction} maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
});

export default CountBadge;
