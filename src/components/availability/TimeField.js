import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SLOT_STEP_MINUTES } from '../../../functions/domain/visits/slots';
import { getDevice } from '../../config/runtime';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { formatWallClockTime } from '../../utils/formatVisitTime';
import { FieldFrame, Icon, Text, Touchable } from '../ui';

/** `value` is 'HH:mm'. Opens the platform's time picker. */
const TimeField = ({ label, value, errorText, onChange }) => {
  const { language } = useTranslation().i18n;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getDevice();
  const timeText = formatWallClockTime(value, language);

  return (
    <FieldFrame label={label} errorText={errorText}>
      <Touchable
        aria-label={`${label}, ${timeText}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={styles.control}
      >
        <Text>{timeText}</Text>
        <Icon name="clock-outline" color={COLORS.textSecondary} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          mode="time"
          label={label}
          value={value}
          minuteInterval={SLOT_STEP_MINUTES}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.sunken,
  },
});

export default TimeField;
