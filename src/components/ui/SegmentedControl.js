import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

const TRACK_PADDING = 3;
const MAX_FULL_SIZE_COUNT = 3;

/** `options` is [{ value, label }]. Segments wrap rather than scroll, so that none is hidden. */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} style={styles.track}>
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
          <Text
            variant={options.length > MAX_FULL_SIZE_COUNT ? 'smallStrong' : 'bodyStrong'}
            align="center"
            color={isSelected ? COLORS.action : COLORS.text}
          >
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: COLORS.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { ...SHADOWS.card, backgroundColor: COLORS.card },
});

export default SegmentedControl;
