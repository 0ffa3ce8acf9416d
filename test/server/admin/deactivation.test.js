import { issueInvite } from '../../../dev/clinic/invites.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import {
  bookVisit,
  createBookingInput,
  createWindows,
  setAvailability,
} from '../../../dev/clinic/visits.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../functions/domain/time.js';
import { createUser } from '../../../functions/src/accounts/createUser.js';
import { createSupportFixture, expectRefusal } from './fixture.js';

const NOW = Date.parse('2027-04-01T12:00Z');
const MONDAY_NINE = Date.parse('2027-04-05T13:00Z');

let clinic, agent, callAsSupport;

const deactivateUser = (user, successor) =>
  callAsSupport('deactivateStaff', { userId: user.id, successorId: successor?.id });

beforeEach(async () => {
  ({ clinic, agent, callAsSupport } = await createSupportFixture());
  clinic.setNow(NOW);
});

describe('support agents', () => {
  test('the last active agent cannot be deactivated', async () => {
    await deactivateUser(await clinic.addSupportAgent());
    await expectRefusal(deactivateUser(agent), 'lastSupportAgent');
  });

  test('one agent remains when two deactivate each other at once', async () => {
    const colleague = await clinic.addSupportAgent();
    await Promise.allSettled([
      deactivateUser(colleague),
      clinic.call(colleague, 'admin.deactivateStaff', { userId: agent.id }),
    ]);
    expect(await clinic.listRecords('users', { status: 'active' })).toHaveLength(1);
  });

  test("a deactivated agent's pending invites are revoked", async () => {
    const colleague = await clinic.addSupportAgent();
    await issueInvite(clinic, colleague);
    await deactivateUser(colleague);
    expect(await clinic.listRecords('invites')).toMatchObject([{ status: 'revoked' }]);
  });
});

describe('therapists', () => {
  let therapist, successor, patient, visit;

  const continueHandover = () => callAsSupport('continueHandover', { userId: therapist.id });
  const reactivateTherapist = () => callAsSupport('reactivateStaff', { userId: therapist.id });
  const getVisit = () => clinic.getRecord('appointments', visit.id);
  const getWorkload = user => callAsSupport('getWorkload', { userId: user.id });

  const handOverTo = async recipient => {
    await deactivateUser(therapist, recipient);
    return continueHandover();
  };

  const addAssignedPatients = patientCount =>
    clinic.runTransaction(context => {
      const profile = {
        role: 'patient',
        name: 'Pat Lee',
        language: 'en',
        timezone: 'America/New_York',
        therapistIds: [therapist.id],
      };
      for (let index = 0; index < patientCount; index += 1) {
        createUser(context, `patient-${index}`, profile);
      }
    });

  beforeEach(async () => {
    [therapist, successor, patient] = await Promise.all([
      clinic.addTherapist(),
      clinic.addTherapist(),
      clinic.addPatient(),
    ]);
    await setAvailability(clinic, successor, createWindows('09:00', '12:00'));
    visit = await bookVisit(clinic, therapist, patient, { startAt: MONDAY_NINE });
  });

  test('access ends before any patient is handed over', async () => {
    await deactivateUser(therapist, successor);
    await expectRefusal(clinic.call(therapist, 'monitoring.getCaseload'), 'accountInactive');
  });

  test('the successor replaces the therapist on the care team', async () => {
    await handOverTo(successor);
    expect(await clinic.getRecord('users', patient.id)).toMatchObject({
      therapistIds: [successor.id],
      primaryTherapistId: successor.id,
    });
  });

  test('a successor whom the patient had booked stays when that visit is cancelled', async () => {
    await setAvailability(clinic, successor, createWindows('10:00', '12:00'));
    const booking = createBookingInput(successor, patient, { startAt: MONDAY_NINE + 2 * HOUR_MS });
    const { id: appointmentId } = await clinic.call(patient, 'visits.bookVisit', booking);
    await handOverTo(successor);
    await clinic.call(patient, 'visits.cancelVisit', { appointmentId });
    expect((await clinic.getRecord('users', patient.id)).therapistIds).toEqual([successor.id]);
  });

  test("a visit in the successor's free hours keeps its time", async () => {
    await handOverTo(successor);
    expect(await getVisit()).toMatchObject({
      status: 'booked',
      therapistId: successor.id,
      startAt: MONDAY_NINE,
    });
  });

  test("a moved visit reserves the successor's time", async () => {
    await handOverTo(successor);
    const otherPatient = await clinic.addPatient();
    const booking = createBookingInput(successor, otherPatient, { startAt: MONDAY_NINE });
    await expectRefusal(clinic.call(otherPatient, 'visits.bookVisit', booking), 'slotTaken');
  });

  test("a visit that overlaps one of the successor's is cancelled", async () => {
    await bookVisit(clinic, successor, await clinic.addPatient(), { startAt: MONDAY_NINE });
    await handOverTo(successor);
    expect(await getVisit()).toMatchObject({ status: 'cancelled', cancelledBy: agent.id });
  });

  test('the progress counts moved and closed visits', async () => {
    await bookVisit(clinic, therapist, patient, { startAt: MONDAY_NINE + 6 * HOUR_MS });
    expect(await handOverTo(successor)).toEqual({
      isFinished: true,
      remainingCount: 0,
      patientCount: 1,
      movedVisitCount: 1,
      closedVisitCount: 1,
    });
  });

  test('the patient gets one push about the care team', async () => {
    await handOverTo(successor);
    expect(await clinic.listRecords('outbox', { userId: patient.id })).toMatchObject([
      { kind: 'careTeam' },
    ]);
  });

  describe('with a plan that the patient has stopped following', () => {
    beforeEach(async () => {
      clinic.setNow(NOW - 10 * DAY_MS);
      await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
      clinic.setNow(NOW);
      await handOverTo(successor);
    });

    test('the successor sees the adherence alert', async () => {
      const { patients } = await clinic.call(successor, 'monitoring.getCaseload');
      expect(patients).toMatchObject([{ adherencePercent: 0, alertKinds: ['adherence'] }]);
    });

    test('the plan keeps its author', async () => {
      expect(await clinic.listRecords('plans')).toMatchObject([
        { status: 'active', therapistId: therapist.id },
      ]);
    });
  });

  test('without a successor, visits are cancelled', async () => {
    await handOverTo(null);
    expect(await getVisit()).toMatchObject({ status: 'cancelled' });
  });

  test('a successor of another discipline is refused', async () => {
    const speechTherapist = await clinic.addTherapist({ disciplines: ['SLP'] });
    await expectRefusal(deactivateUser(therapist, speechTherapist), 'successorUnqualified');
  });

  test('a second deactivation with a different successor is refused', async () => {
    await deactivateUser(therapist, successor);
    await expectRefusal(deactivateUser(therapist, null), 'staffAlreadyDeactivated');
  });

  test('the successor cannot be deactivated during the handover', async () => {
    await deactivateUser(therapist, successor);
    await expectRefusal(deactivateUser(successor), 'handoverPending');
  });

  test('the therapist cannot be reactivated during the handover', async () => {
    await deactivateUser(therapist, successor);
    await expectRefusal(reactivateTherapist(), 'handoverPending');
  });

  test('the sweep finishes an interrupted handover of 200 patients', async () => {
    await addAssignedPatients(199);
    expect(await handOverTo(successor)).toMatchObject({ isFinished: false, remainingCount: 190 });

    await clinic.runSweep('finishHandovers');

    expect(await getWorkload(therapist)).toMatchObject({ patientCount: 0, visitCount: 0 });
    expect(await getWorkload(successor)).toMatchObject({ patientCount: 200, visitCount: 1 });
  });

  test("the sweep's changes are audited as the agent's", async () => {
    await deactivateUser(therapist, null);
    await clinic.runSweep('finishHandovers');
    expect(
      await clinic.listRecords('auditEvents', { action: 'admin.handOverPatient' }),
    ).toMatchObject([{ actorId: agent.id, patientIds: [patient.id] }]);
  });

  test('reactivation does not revive an earlier session', async () => {
    await handOverTo(successor);
    await reactivateTherapist();
    const staleUser = { ...therapist, login: { auth_time: (NOW - HOUR_MS) / SECOND_MS } };
    await expectRefusal(clinic.call(staleUser, 'monitoring.getCaseload'), 'sessionEnded');
  });

  test('a late call takes no patient from a reactivated therapist', async () => {
    await handOverTo(successor);
    await reactivateTherapist();
    await clinic.assign(therapist, patient);
    await continueHandover();
    expect(await getWorkload(therapist)).toMatchObject({ patientCount: 1 });
  });
});
