import { createCompletedVisit, startVisit } from '../../../dev/clinic/calls.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { signNote } from '../../../dev/clinic/notes.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { bookVisitNow } from '../../../dev/clinic/visits.js';
import { STARTER_EXERCISES } from '../../../functions/domain/library/index.js';
import { countUnsignedNotes } from '../../../functions/src/notes/unsigned.js';
import { removeFromCareTeam } from '../../../functions/src/visits/careTeam.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic, patient, therapist;

const completeVisitOn = (date, visitTherapist = therapist) => {
  clinic.setNow(`${date}T15:00:00Z`);
  return createCompletedVisit(clinic, visitTherapist, patient);
};
const callOnVisit = (action, visit, input) =>
  clinic.call(therapist, action, { appointmentId: visit.id, ...input });
const countUnsigned = () =>
  clinic.runTransaction(context => countUnsignedNotes(context, therapist.id));
const listNotes = user => clinic.call(user, 'notes.listNotes', { patientId: patient.id });

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-02-01T15:00:00Z');
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
});

describe('unsigned notes', () => {
  test('a completed visit counts until its note is signed', async () => {
    const visit = await completeVisitOn('2027-02-01');
    expect(await countUnsigned()).toBe(1);
    await signNote(clinic, therapist, visit);
    expect(await countUnsigned()).toBe(0);
  });

  test('a completed visit still counts after its draft is deleted', async () => {
    const visit = await completeVisitOn('2027-02-01');
    await callOnVisit('notes.saveDraft', visit, { sections: { plan: 'Walk' } });
    await callOnVisit('notes.deleteDraft', visit);
    expect(await countUnsigned()).toBe(1);
  });

  test('the list is oldest first and tells drafts from unstarted notes', async () => {
    const firstVisit = await completeVisitOn('2027-02-01');
    const secondVisit = await completeVisitOn('2027-02-08');
    await callOnVisit('notes.saveDraft', secondVisit, { sections: { plan: 'Walk' } });
    expect((await clinic.call(therapist, 'notes.listUnsignedNotes')).items).toMatchObject([
      { id: firstVisit.id, status: 'notStarted', personName: patient.name },
      { id: secondVisit.id, status: 'draft' },
    ]);
  });

  const removeTherapist = () =>
    clinic.runTransaction(async context =>
      removeFromCareTeam(context, await context.store.get('users', patient.id), therapist.id),
    );

  test('leaving the care team clears the count', async () => {
    await completeVisitOn('2027-02-01');
    await removeTherapist();
    expect(await countUnsigned()).toBe(0);
  });

  test('leaving the care team during a call leaves no count', async () => {
    await startVisit(clinic, therapist, patient);
    await removeTherapist();
    expect(await countUnsigned()).toBe(0);
  });

  test('returning to the care team restores the count', async () => {
    await completeVisitOn('2027-02-01');
    await removeTherapist();
    await bookVisitNow(clinic, therapist, patient);
    expect(await countUnsigned()).toBe(1);
  });
});

describe('listNotes', () => {
  beforeEach(async () => {
    await completeVisitOn('2027-02-01');
    await signNote(clinic, therapist, await completeVisitOn('2027-02-08'), { assessment: 'Older' });
    await signNote(clinic, therapist, await completeVisitOn('2027-02-15'), { assessment: 'Newer' });
  });

  test('a patient gets only signed notes, newest first', async () => {
    expect((await listNotes(patient)).items).toMatchObject([
      { excerpt: 'Newer' },
      { excerpt: 'Older' },
    ]);
  });

  test('a therapist gets their unsigned visits first', async () => {
    const { items } = await listNotes(therapist);
    expect(items.map(item => item.status)).toEqual(['notStarted', 'signed', 'signed']);
  });
});

describe('insertions', () => {
  test('the previous plan comes from the same discipline', async () => {
    const speechTherapist = await clinic.addTherapist({ disciplines: ['SLP'] });
    await signNote(clinic, therapist, await completeVisitOn('2027-02-01'), { plan: 'Walk' });
    await signNote(clinic, speechTherapist, await completeVisitOn('2027-02-03', speechTherapist), {
      plan: 'Hum',
    });
    const visit = await completeVisitOn('2027-02-08');
    expect(await callOnVisit('notes.getPreviousPlan', visit)).toEqual({ plan: 'Walk' });
  });

  test('the previous plan is empty at a first visit', async () => {
    const visit = await completeVisitOn('2027-02-01');
    expect(await callOnVisit('notes.getPreviousPlan', visit)).toEqual({ plan: '' });
  });

  test('the summary covers the days since the last visit', async () => {
    await completeVisitOn('2027-02-01');
    const exercise = STARTER_EXERCISES.find(({ discipline }) => discipline === 'PT');
    const plan = await prescribePlan(clinic, therapist, patient, {
      items: [{ exerciseId: exercise.id, timesPerWeek: 7 }],
    });
    const visit = await completeVisitOn('2027-02-05');
    await logExercises(clinic, patient, plan, [
      { loggedAt: '2027-02-01T23:00:00Z', pain: 9 },
      { loggedAt: '2027-02-02T15:00:00Z', pain: 6 },
      { loggedAt: '2027-02-04T15:00:00Z', pain: 3 },
    ]);
    expect(await callOnVisit('notes.getProgressSummary', visit)).toMatchObject({
      fromDate: '2027-02-01',
      toDate: '2027-02-05',
      adherence: { percent: 50, doneCount: 2, dueCount: 4 },
      pain: { mean: 6, worstDay: 9, latestDay: 3 },
    });
  });
});
