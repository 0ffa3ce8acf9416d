import { completeVisits } from '../../../dev/clinic/visits.js';
import { addDays } from '../../../functions/domain/time.js';
import { getNextVisit } from '../../../functions/src/visits/nextVisit.js';
import { createVisitFixture, MONDAY_NINE } from './fixture.js';

let clinic, patient, therapist, addAvailableTherapist, requestVisit;

beforeEach(async () => {
  ({ clinic, patient, therapist, addAvailableTherapist, requestVisit } =
    await createVisitFixture());
});

const listIds = records => records.map(record => record.id);

const createMondayInterval = startText => ({
  startAt: Date.parse(startText),
  endAt: Date.parse('2027-04-05T21:00Z'),
});

describe('listVisits', () => {
  const listVisits = (caller, input) => clinic.call(caller, 'visits.listVisits', input);

  test('pages upcoming visits by start', async () => {
    await clinic.assign(therapist, patient);
    const dates = Array.from({ length: 14 }, (_, index) => addDays('2027-04-05', index));
    const visits = await Promise.all(dates.map(date => requestVisit(`${date}T13:00Z`)));
    const first = await listVisits(therapist, { period: 'upcoming' });
    const second = await listVisits(therapist, { period: 'upcoming', cursor: first.nextCursor });
    expect(listIds([...first.items, ...second.items])).toEqual(listIds(visits));
  });

  test('lists only closed visits as past', async () => {
    await completeVisits(clinic, [await requestVisit(MONDAY_NINE)]);
    await requestVisit('2027-04-06T13:00Z');
    expect((await listVisits(patient, { period: 'past' })).items).toMatchObject([
      { status: 'completed', therapistName: therapist.name, patientName: patient.name },
    ]);
  });

  test("omits another patient's visits", async () => {
    await requestVisit(MONDAY_NINE, { forPatient: await clinic.addPatient() });
    expect((await listVisits(patient, { period: 'upcoming' })).items).toEqual([]);
  });

  test('audits the patients on the page', async () => {
    await requestVisit(MONDAY_NINE);
    await listVisits(therapist, { period: 'upcoming' });
    const events = await clinic.listRecords('auditEvents', { actorId: therapist.id });
    expect(events).toMatchObject([{ patientIds: [patient.id] }]);
  });
});

test('listVisitsOnDates returns only the visits on those dates', async () => {
  const visit = await requestVisit(MONDAY_NINE);
  await requestVisit('2027-04-06T13:00Z');
  const input = { dates: ['2027-04-05'] };
  const { items } = await clinic.call(therapist, 'visits.listVisitsOnDates', input);
  expect(listIds(items)).toEqual([visit.id]);
});

describe('getNextVisit', () => {
  const getNext = user => clinic.runTransaction(context => getNextVisit(context, user));

  test('returns the soonest visit', async () => {
    await requestVisit('2027-04-06T13:00Z');
    const visit = await requestVisit(MONDAY_NINE);
    expect(await getNext(therapist)).toMatchObject({ id: visit.id, patientName: patient.name });
  });

  test('skips a no-show that the sweep has not recorded', async () => {
    await requestVisit(MONDAY_NINE);
    clinic.setNow('2027-04-05T13:15Z');
    expect(await getNext(patient)).toBeNull();
  });
});

describe('getBookingOptions', () => {
  const getOptions = (input, caller = patient) =>
    clinic.call(caller, 'visits.getBookingOptions', { patientId: patient.id, ...input });

  test('offers only board-certified therapists of the discipline', async () => {
    await addAvailableTherapist({ boardCertified: false });
    await addAvailableTherapist({ disciplines: ['SLP'] });
    expect((await getOptions()).therapists).toEqual([
      {
        id: therapist.id,
        name: therapist.name,
        timezone: therapist.timezone,
        licenseStates: ['NY'],
        isOnCareTeam: false,
      },
    ]);
  });

  test("selects the patient's own therapist first", async () => {
    await addAvailableTherapist({ name: 'Aaron Abbott' });
    await clinic.assign(therapist, patient);
    expect((await getOptions()).therapist.id).toBe(therapist.id);
  });

  test('offers a therapist only their own calendar', async () => {
    const colleague = await addAvailableTherapist();
    await clinic.assign(therapist, patient);
    const options = await getOptions({ therapistId: colleague.id }, therapist);
    expect(listIds(options.therapists)).toEqual([therapist.id]);
  });

  test('has no therapist for an unstaffed discipline', async () => {
    expect((await getOptions({ discipline: 'OT' })).therapist).toBeNull();
  });

  test("excludes the time of the patient's visit with another therapist", async () => {
    await requestVisit(MONDAY_NINE, { withTherapist: await addAvailableTherapist() });
    const { freeIntervals } = await getOptions({ therapistId: therapist.id });
    expect(freeIntervals).toContainEqual(createMondayInterval('2027-04-05T13:45Z'));
  });
});

test("getRescheduleOptions counts the visit's own time as free", async () => {
  const { id: appointmentId } = await requestVisit(MONDAY_NINE);
  const options = await clinic.call(patient, 'visits.getRescheduleOptions', { appointmentId });
  expect(options.freeIntervals).toContainEqual(createMondayInterval(MONDAY_NINE));
});

test('listTherapists sorts by name', async () => {
  const colleague = await addAvailableTherapist({ name: 'Ángel Ruiz' });
  const { items } = await clinic.call(patient, 'visits.listTherapists', { discipline: 'PT' });
  expect(listIds(items)).toEqual([colleague.id, therapist.id]);
});

test('exportVisitEvent returns a calendar file of the visit', async () => {
  const { id: appointmentId } = await requestVisit(MONDAY_NINE);
  const file = await clinic.call(patient, 'visits.exportVisitEvent', { appointmentId });
  expect(Buffer.from(file.base64, 'base64').toString()).toContain('DTSTART:20270405T130000Z');
});
