import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const VARIANTS = {
  on: { color: COLORS.onAction, backgroundColor: COLORS.callTile },
  off: { color: COLORS.callPage, backgroundColor: COLORS.card },
  hangUp: { color: COLORS.onAction, backgroundColor: COLORS.callHangUp },
};

const DockButton = ({ icon, label, variant = 'on', isDisabled, onPress }) => {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={26} color={color} />
      </View>
      <Text variant="label" align="center" color={COLORS.onAction} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 96, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});

export default DockButton;
