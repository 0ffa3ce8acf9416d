import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  filled: { color: COLORS.onAction, backgroundColor: COLORS.action },
  outlined: { color: COLORS.action, backgroundColor: COLORS.card, borderColor: COLORS.action },
  tinted: {
    color: COLORS.actionPressed,
    backgroundColor: COLORS.tint,
    borderColor: COLORS.tintBorder,
  },
  danger: { color: COLORS.danger, backgroundColor: COLORS.card, borderColor: COLORS.danger },
  inverse: { color: COLORS.actionPressed, backgroundColor: COLORS.card },
  text: { color: COLORS.action },
};
const DISABLED = { color: COLORS.textSecondary, backgroundColor: COLORS.track };

/** Stretches in a column. In a Row, `isFlexible` makes buttons share the width. */
const Button = ({
  label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...props
}) => {
  const { color, ...surface } = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, surface, isFlexible && styles.flexible, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} style={isLoading && styles.invisible} />}
      <Text
        variant="bodyStrong"
        align="center"
        color={color}
        style={[styles.label, isLoading && styles.invisible]}
      >
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});

export default Button;
