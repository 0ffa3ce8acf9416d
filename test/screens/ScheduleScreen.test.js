import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time';
import NextVisitCard from '../../src/components/visit/NextVisitCard';
import ScheduleScreen from '../../src/screens/ScheduleScreen';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const createVisit = ({ startAt = Date.now() + 2 * DAY_MS, ...overrides } = {}) => ({
  id: 'visit-1',
  patientId: PATIENT.id,
  patientName: PATIENT.name,
  therapistId: THERAPIST.id,
  therapistName: THERAPIST.name,
  otherTimezone: 'America/New_York',
  discipline: 'PT',
  status: 'booked',
  startAt,
  endAt: startAt + HOUR_MS,
  durationMin: 60,
  ...overrides,
});

const renderSchedule = (visit, { responses, ...options } = {}) =>
  renderScreen(ScheduleScreen, {
    responses: { 'visits.listVisits': { items: [visit], nextCursor: null }, ...responses },
    routes: ['SessionNote', 'Thread'],
    ...options,
  });

test('offers a patient a message instead of Cancel inside 24 hours', async () => {
  renderSchedule(createVisit({ startAt: Date.now() + HOUR_MS }));

  expect(await screen.findByRole('button', { name: 'Message your therapist' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('lets a therapist cancel inside 24 hours', async () => {
  renderSchedule(createVisit({ startAt: Date.now() + HOUR_MS }), { user: THERAPIST });

  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeEnabled();
});

test('shows a failed cancellation in the dialog', async () => {
  renderSchedule(createVisit(), {
    responses: { 'visits.cancelVisit': new Refusal('unreachable') },
  });

  await pressButton('Cancel');
  await pressButton('Cancel visit');

  expect(await screen.findByText(/could not reach Mendstep/)).toBeOnTheScreen();
});

test('shares the calendar file', async () => {
  const file = { fileName: 'mendstep.ics', mimeType: 'text/calendar', base64: 'QkVHSU4=' };
  const { device } = renderSchedule(createVisit(), {
    responses: { 'visits.exportVisitEvent': file },
  });

  await pressButton('Add to calendar');

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledWith(file));
});

test("opens a visit's signed note", async () => {
  const visit = createVisit({ status: 'completed', hasSignedNote: true });
  const { getCurrentRoute } = renderSchedule(visit);

  await pressButton('Read note');

  expect(getCurrentRoute().params).toEqual({ appointmentId: visit.id });
});

test("names the patient's zone when the therapist's differs", async () => {
  const visit = createVisit({ startAt: Date.parse('2027-01-11T07:30Z'), status: 'completed' });
  renderSchedule(visit, { user: { ...PATIENT, timezone: 'America/Los_Angeles' } });

  expect(await screen.findByText(/11:30 PM PST/)).toBeOnTheScreen();
});

test('disables Book while offline', () => {
  renderSchedule(createVisit(), { isOnline: false });

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

describe('NextVisitCard', () => {
  const renderCard = (visit, options) =>
    renderScreen(() => <NextVisitCard visit={visit} />, options);

  test('counts down inside 24 hours', () => {
    renderCard(createVisit({ startAt: Date.now() + 2.5 * HOUR_MS }));

    expect(screen.getByRole('timer', { name: /Starts in 2 hr/ })).toBeOnTheScreen();
  });

  test('has no countdown before that', () => {
    renderCard(createVisit());

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('names the patient to a therapist', () => {
    renderCard(createVisit(), { user: THERAPIST });

    expect(screen.getByText(PATIENT.name)).toBeOnTheScreen();
  });

  test("opens the patient's chart for a therapist", async () => {
    const { getCurrentRoute } = renderCard(createVisit(), {
      user: THERAPIST,
      routes: ['PatientDetail'],
    });

    await pressButton(new RegExp(PATIENT.name));

    expect(getCurrentRoute().params).toEqual({ patientId: PATIENT.id });
  });

  test('leads to booking without a visit', async () => {
    const { getCurrentRoute } = renderCard(null, { routes: ['Booking'] });

    await pressButton('Book a visit');

    expect(getCurrentRoute().name).toBe('Booking');
  });
});
