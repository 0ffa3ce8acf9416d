import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../theme';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Checkbox = ({ label, hint, errorText, value, onChange }) => (
  <FieldFrame hint={hint} errorText={errorText}>
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={value ? COLORS.action : COLORS.inputBorder}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});

export default Checkbox;
