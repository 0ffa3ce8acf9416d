import { ScrollView, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import Chip from './Chip';

/** A list filter: one row of chips that scrolls to the screen's edges. `options` is [{ value, label }]. */
const ChipStrip = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.content}
  >
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SIZES.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
});

export default ChipStrip;
