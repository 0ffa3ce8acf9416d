import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const Stepper = ({
  label,
  hint,
  errorText,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}) => {
  const { t } = useTranslation();
  return (
    <FieldFrame hint={hint} errorText={errorText}>
      <Row role="group" aria-label={label} gap="xs">
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
});

export default Stepper;
