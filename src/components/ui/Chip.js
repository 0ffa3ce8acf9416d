import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is 'radio', 'checkbox', or 'button' for a chip that holds no selection. */
const Chip = ({ label, icon, role = 'radio', isSelected = false, style, ...props }) => {
  const color = isSelected ? COLORS.onAction : COLORS.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        isSelected && styles.selected,
        props.isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.action, backgroundColor: COLORS.action },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});

export default Chip;
