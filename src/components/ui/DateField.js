import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatCalendarDate, isValidDate, parseTypedDate } from '../../../functions/domain/time';
import { getDevice } from '../../config/runtime';
import IconButton from './IconButton';
import Stack from './Stack';
import TextField from './TextField';

/**
 * `value` is the text as typed, or YYYY-MM-DD from the picker; the `dateField` schema casts both.
 * The date is echoed in words so that a swapped day and month is noticed.
 */
const DateField = ({ label, hint, value, onChangeText, minimumDate, maximumDate, ...props }) => {
  const { t, i18n } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getDevice();
  const date = parseTypedDate(value);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  return (
    <Stack gap="xs">
      <TextField
        label={label}
        hint={date ? formatCalendarDate(date, 'LL', i18n.language) : hint}
        value={isValidDate(value) ? formatCalendarDate(value, 'MM/DD/YYYY', 'en') : value}
        onChangeText={onChangeText}
        placeholder={t('common.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="calendar-outline"
            variant="plain"
            label={t('common.openCalendar')}
            onPress={togglePicker}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label={label}
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Stack>
  );
};

export default DateField;
