import { StyleSheet } from 'react-native';
import Chip from './Chip';
import FieldFrame from './FieldFrame';
import Row from './Row';

const MAX_SINGLE_ROW_COUNT = 5;

/** One button per integer from `min` to `max`. `minLabel` and `maxLabel` describe the ends. */
const NumberScale = ({ label, errorText, min, max, minLabel, maxLabel, value, onChange }) => {
  const numbers = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const hint = minLabel && `${min} = ${minLabel}  ·  ${max} = ${maxLabel}`;
  const isSingleRow = numbers.length <= MAX_SINGLE_ROW_COUNT;
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <Row role="radiogroup" aria-label={label} gap="sm" canWrap={!isSingleRow}>
        {numbers.map(number => (
          <Chip
            key={number}
            label={String(number)}
            isSelected={number === value}
            onPress={() => onChange(number)}
            style={isSingleRow && styles.stretched}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  stretched: { flex: 1, minWidth: 0 },
});

export default NumberScale;
