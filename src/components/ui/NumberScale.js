import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme';
import Chip from './Chip';
import FieldFrame from './FieldFrame';
import Text from './Text';

const MAX_SINGLE_ROW_COUNT = 5;
// Below this window width, six buttons in a row would be narrower than a touch target.
const MIN_SIX_COLUMN_WIDTH = 368;

const getCellWidth = (numberCount, windowWidth) => {
  if (numberCount <= MAX_SINGLE_ROW_COUNT) return '20%';
  return windowWidth >= MIN_SIX_COLUMN_WIDTH ? '16.66%' : '25%';
};

/** One button per integer from `min` to `max`. `minLabel` and `maxLabel` describe the ends. */
const NumberScale = ({ label, errorText, min, max, minLabel, maxLabel, value, onChange }) => {
  const { width } = useWindowDimensions();
  const numbers = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const hint = minLabel && `${min} = ${minLabel}  ·  ${max} = ${maxLabel}`;
  const cellWidth = getCellWidth(numbers.length, width);
  return (
    <FieldFrame hint={hint} errorText={errorText}>
      <Text variant="bodyStrong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map(number => (
          <View key={number} style={[styles.cell, { width: cellWidth }]}>
            <Chip
              label={String(number)}
              isSelected={number === value}
              onPress={() => onChange(number)}
              style={styles.button}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  button: { minWidth: 0, paddingHorizontal: 0 },
});

export default NumberScale;
