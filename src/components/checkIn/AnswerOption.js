import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

const AnswerOption = ({ role, label, isSelected, onPress }) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.option, isSelected && styles.selected]}
  >
    <Icon
      name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
      size={28}
      color={isSelected ? COLORS.action : COLORS.inputBorder}
    />
    <Text style={styles.label}>{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.track,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.action, backgroundColor: COLORS.tint },
  label: { flex: 1 },
});

export default AnswerOption;
