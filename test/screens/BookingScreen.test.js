import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/time';
import BookingScreen from '../../src/screens/Booking/BookingScreen';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

/** Options with one 30-minute slot, on the first full hour after `delayMs`. */
const createOptions = (delayMs = 2 * DAY_MS) => {
  const startAt = Math.ceil((Date.now() + delayMs) / HOUR_MS) * HOUR_MS;
  const therapist = { ...THERAPIST, licenseStates: ['NY'], isOnCareTeam: false };
  return {
    discipline: 'PT',
    patient: PATIENT,
    therapist,
    therapists: [therapist],
    hasMoreTherapists: true,
    freeIntervals: [{ startAt, endAt: startAt + 30 * MINUTE_MS }],
  };
};

const renderBooking = (responses, options) =>
  renderScreen(BookingScreen, {
    responses: { 'visits.getBookingOptions': createOptions(), ...responses },
    ...options,
  });

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

const openConfirmation = async () => {
  await pressControl('radio', /:00 [AP]M/);
  await pressControl('button', 'Continue');
};

test('says that a new therapist will see the chart', async () => {
  renderBooking();

  await openConfirmation();

  expect(screen.getByText(/can see your health chart/)).toBeOnTheScreen();
});

test('warns that a visit inside 24 hours cannot be canceled', async () => {
  renderBooking({ 'visits.getBookingOptions': createOptions(3 * HOUR_MS) });

  await openConfirmation();

  expect(screen.getByText(/will not be able to cancel/)).toBeOnTheScreen();
});

test('repeats the same request after a lost reply', async () => {
  const bookVisit = jest.fn().mockRejectedValue(new Refusal('unreachable'));
  renderBooking({ 'visits.bookVisit': bookVisit });
  await openConfirmation();

  await pressControl('button', 'Confirm booking');
  await screen.findByText(/could not reach Mendstep/);
  await pressControl('button', 'Confirm booking');
  await screen.findByText(/could not reach Mendstep/);

  expect(bookVisit).toHaveBeenNthCalledWith(2, ...bookVisit.mock.calls[0]);
});

test('drops a selected time that is too short for a new duration', async () => {
  renderBooking();
  await pressControl('radio', /:00 [AP]M/);

  await pressControl('tab', '60 min');

  expect(screen.getByText('No open times')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('loads the times of a therapist from the full list', async () => {
  const colleague = { id: 'therapist-2', name: 'Zoe Young', licenseStates: ['NJ'] };
  const { callAction } = renderBooking({
    'visits.listTherapists': { items: [colleague], nextCursor: null },
  });

  await pressControl('button', 'All therapists');
  await pressControl('radio', /Zoe Young/);
  await screen.findByText('Length of visit');

  expect(callAction).toHaveBeenLastCalledWith('visits.getBookingOptions', {
    patientId: PATIENT.id,
    discipline: 'PT',
    therapistId: colleague.id,
  });
});

test('leads a patient without telehealth consent to Consents', async () => {
  const { getCurrentRoute } = renderBooking(
    { 'visits.getBookingOptions': new Refusal('bookingNeedsConsent') },
    { routes: ['Consents'] },
  );

  await pressControl('button', 'Review consents');

  expect(getCurrentRoute().name).toBe('Consents');
});

test('asks a therapist for the patient first', async () => {
  renderBooking({ 'monitoring.getCaseload': { patients: [PATIENT] } }, { user: THERAPIST });

  await pressControl('button', /Pat Lee/);

  expect(await screen.findByText('Length of visit')).toBeOnTheScreen();
});

test('rescheduling sends the chosen time for the same visit', async () => {
  const options = createOptions();
  const [{ startAt }] = options.freeIntervals;
  const visit = {
    id: 'visit-1',
    status: 'booked',
    discipline: 'PT',
    startAt: startAt + DAY_MS,
    endAt: startAt + DAY_MS + 30 * MINUTE_MS,
    durationMin: 30,
    therapistName: THERAPIST.name,
    therapistTimezone: THERAPIST.timezone,
  };
  const rescheduleVisit = jest.fn();
  renderBooking(
    {
      'visits.getRescheduleOptions': { ...options, visit },
      'visits.rescheduleVisit': rescheduleVisit,
    },
    { params: { appointmentId: visit.id } },
  );
  await openConfirmation();

  await pressButton('Confirm new time');

  expect(rescheduleVisit).toHaveBeenCalledWith({
    appointmentId: visit.id,
    startAt,
    durationMin: 30,
  });
});
