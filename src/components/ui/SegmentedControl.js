import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is [{ value, label }]. Scrolls horizontally when the labels do not fit. */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    alwaysBounceHorizontal={false}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.track}
    contentContainerStyle={styles.content}
  >
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? COLORS.action : COLORS.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </ScrollView>
);

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADII.control, backgroundColor: COLORS.track },
  content: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { ...SHADOWS.card, backgroundColor: COLORS.card },
});

export default SegmentedControl;
