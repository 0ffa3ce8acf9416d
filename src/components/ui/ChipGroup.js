import { StyleSheet } from 'react-native';
import Chip from './Chip';
import FieldFrame from './FieldFrame';
import Row from './Row';

const toggleValue = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/** `options` is [{ value, label, icon? }]. With `isMultiple`, `value` is an array. */
const ChipGroup = ({
  label,
  hint,
  errorText,
  options,
  value,
  onChange,
  isMultiple = false,
  isStacked = false,
}) => (
  <FieldFrame label={label} hint={hint} errorText={errorText}>
    <Row role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} gap="sm" canWrap>
      {options.map(option => {
        const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
        const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
        return (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={isMultiple ? checkboxIcon : option.icon}
            isSelected={isSelected}
            style={isStacked && styles.stacked}
            onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
          />
        );
      })}
    </Row>
  </FieldFrame>
);

const styles = StyleSheet.create({
  stacked: { width: '100%', justifyContent: 'flex-start' },
});

export default ChipGroup;
