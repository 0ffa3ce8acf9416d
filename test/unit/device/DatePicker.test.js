import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../../src/config/i18n';
import DatePicker from '../../../src/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const handlers = { onChange: jest.fn(), onClose: jest.fn() };

/** Returns the props that the native picker received. */
const openPicker = (os, props) => {
  jest.replaceProperty(Platform, 'OS', os);
  render(<DatePicker mode="date" {...handlers} {...props} />);
  return (os === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
};

beforeEach(() => jest.clearAllMocks());

test('Android reports the local calendar date', () => {
  openPicker('android').onValueChange({}, new Date(1954, 2, 5, 23, 30));
  expect(handlers.onChange).toHaveBeenCalledWith('1954-03-05');
});

test('Android allows dates before 1970', () => {
  expect(openPicker('android').minimumDate.getFullYear()).toBe(1900);
});

test('Android closes without a change on dismiss', () => {
  openPicker('android').onDismiss();
  expect(handlers.onClose).toHaveBeenCalled();
  expect(handlers.onChange).not.toHaveBeenCalled();
});

test('Android does not reopen the dialog on a rerender', () => {
  openPicker('android');
  screen.rerender(<DatePicker mode="date" onChange={jest.fn()} onClose={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('iOS reports the selected time on Done', () => {
  const { onValueChange } = openPicker('ios', { mode: 'time', value: '09:00' });
  act(() => onValueChange({}, new Date(2001, 0, 1, 14, 15)));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(handlers.onChange.mock.calls).toEqual([['14:15']]);
});

test('iOS clamps an untouched value to the allowed range', () => {
  openPicker('ios', { value: '2027-01-01', minimumDate: '2027-02-10' });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(handlers.onChange).toHaveBeenCalledWith('2027-02-10');
});
