import { useTranslation } from 'react-i18next';
import { COLORS, FONTS, RADII, SPACING } from '../../../src/theme';

const DatePicker = ({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  minuteInterval = 1,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();

  const submitValue = event => {
    event.preventDefault();
    onChange(new FormData(event.currentTarget).get('value'));
    onClose();
  };

  return (
    <form onSubmit={submitValue} style={styles.form}>
      <input
        autoFocus
        required
        name="value"
        type={mode}
        aria-label={label}
        defaultValue={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        step={mode === 'time' ? minuteInterval * 60 : 1}
        style={styles.input}
      />
      <button style={styles.button}>{t('common.done')}</button>
    </form>
  );
};

const control = {
  minHeight: 48,
  paddingInline: SPACING.lg,
  borderRadius: RADII.control,
  fontSize: 16,
};

const styles = {
  form: { display: 'flex', gap: SPACING.sm },
  input: {
    ...control,
    flex: 1,
    minWidth: 0,
    border: `1px solid ${COLORS.inputBorder}`,
    color: COLORS.text,
    fontFamily: FONTS.regular,
  },
  button: {
    ...control,
    border: 0,
    background: COLORS.action,
    color: COLORS.onAction,
    fontFamily: FONTS.semibold,
  },
};

export default DatePicker;
