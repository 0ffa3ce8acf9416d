import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Stack } from '../components/ui';

// Without a minimum, Android blocks dates before 1970.
const EARLIEST_DATE = '1900-01-01';

const padNumber = number => String(number).padStart(2, '0');

// The pickers work in the phone's zone, so conversions use local fields and never UTC.
const CONVERTERS = {
  date: {
    parse: text => {
      const [year, month, day] = text.split('-').map(Number);
      return new Date(year, month - 1, day, 12);
    },
    format: date =>
      [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-'),
  },
  time: {
    // A fixed day, because today may skip an hour for daylight saving.
    parse: text => new Date(2001, 0, 1, ...text.split(':').map(Number)),
    format: date => [date.getHours(), date.getMinutes()].map(padNumber).join(':'),
  },
};

const getDateProps = ({ value, minimumDate, maximumDate }) => {
  const { parse } = CONVERTERS.date;
  const minimum = parse(minimumDate ?? EARLIEST_DATE);
  const maximum = maximumDate ? parse(maximumDate) : undefined;
  const preferred = value ? parse(value) : new Date();
  // iOS shows an out-of-range value clamped but reports no change, so it is clamped here.
  const clamped = Math.min(Math.max(preferred, minimum), maximum ?? Infinity);
  return { value: new Date(clamped), minimumDate: minimum, maximumDate: maximum };
};

const getTimeProps = ({ value, minuteInterval }) => ({
  value: CONVERTERS.time.parse(value || '09:00'),
  minuteInterval,
  display: 'spinner',
});

const AndroidDialog = ({ pickerProps, onConfirm, onClose }) => {
  const { mode } = pickerProps;
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onClose());
  const getPickerProps = useEffectEvent(() => pickerProps);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerProps(),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

const IosSpinner = ({ label, pickerProps, onConfirm }) => {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);
  return (
    <Stack gap="xs">
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="spinner"
        locale={`${i18n.language}-US`}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button variant="tinted" label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
    </Stack>
  );
};

/** Open while mounted. Values are YYYY-MM-DD in mode 'date' and HH:mm in mode 'time'. */
const DatePicker = ({ mode, label, onChange, onClose, ...props }) => {
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSpinner;
  const modeProps = mode === 'date' ? getDateProps(props) : getTimeProps(props);
  const confirmDate = date => {
    onChange(CONVERTERS[mode].format(date));
    onClose();
  };
  return (
    <Picker
      label={label}
      pickerProps={{ mode, ...modeProps }}
      onConfirm={confirmDate}
      onClose={onClose}
    />
  );
};

export default DatePicker;
