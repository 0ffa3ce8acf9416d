import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDoc } from 'firebase/firestore';
import AvailabilityScreen from '../../src/screens/therapist/AvailabilityScreen';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { THERAPIST } from '../support/jest/users';

const MONDAY_MORNING = { weekday: 1, start: '09:00', end: '12:00' };

const expectSaved = fields =>
  waitFor(() =>
    expect(setDoc).toHaveBeenCalledWith(expect.anything(), expect.objectContaining(fields)),
  );

beforeEach(() => {
  setDoc.mockClear();
  renderScreen(AvailabilityScreen, {
    user: THERAPIST,
    documents: {
      [`availability/${THERAPIST.id}`]: { windows: [MONDAY_MORNING], blockedDates: ['2020-01-01'] },
    },
    responses: { 'visits.listVisitsOnDates': { items: [] } },
  });
});

test('copies a window to another weekday', async () => {
  await pressButton(/Edit Monday/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wed' }));
  await pressButton('Save');

  await expectSaved({ windows: [MONDAY_MORNING, { ...MONDAY_MORNING, weekday: 3 }] });
});

test('removes a window', async () => {
  await pressButton(/Edit Monday/);
  await pressButton('Remove');

  await expectSaved({ windows: [] });
});

test('refuses overlapping hours', async () => {
  await pressButton('Add hours on Monday');
  await pressButton('Save');

  expect(await screen.findByText(/overlap hours you already have/)).toBeOnTheScreen();
});

test('blocks a typed range and drops past dates', async () => {
  await pressButton('Block dates');
  fireEvent.changeText(screen.getByLabelText('First day'), '12/31/2098');
  fireEvent.changeText(screen.getByLabelText('Last day (optional)'), 'Jan 1, 2099');
  await pressButton('Save');

  await expectSaved({ blockedDates: ['2098-12-31', '2099-01-01'] });
});
