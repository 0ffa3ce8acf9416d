import { setConsent } from '../../../dev/clinic/accounts.js';
import {
  addDiagnosis,
  recordOutcome,
  selfReportOutcome,
  submitCheckIn,
} from '../../../dev/clinic/assessments.js';
import { createCompletedVisit } from '../../../dev/clinic/calls.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { sendMessage } from '../../../dev/clinic/messages.js';
import { SAMPLE_SECTIONS } from '../../../dev/clinic/notes.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { removeFromCareTeam } from '../../../functions/src/visits/careTeam.js';
import {
  listResources,
  listUnresolvedReferences,
  parseBundle,
  validateBundle,
} from '../../support/fhir.js';
import { addSignedNote, createCarePair } from './fixture.js';

const exportBundle = async ({ clinic, patient }) =>
  parseBundle(await clinic.call(patient, 'records.exportRecord'));

const addFullChart = async pair => {
  const { clinic, therapist, patient } = pair;
  await addDiagnosis(clinic, therapist, patient, 'Z96.651');
  await addSignedNote(pair, { addenda: ['Rodilla izquierda, según 李.'] });
  await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
  const plan = await prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: 'heel-slides' }],
  });
  await logExercises(clinic, patient, plan, [{ pain: 0, note: 'Felt fine.' }]);
  const outcome = await recordOutcome(clinic, therapist, patient, {
    instrument: 'lefs',
    score: 80,
  });
  await clinic.call(therapist, 'assessments.markOutcomeError', { outcomeId: outcome.id });
  await selfReportOutcome(clinic, patient, {
    instrument: 'psfs',
    activities: [{ name: 'Stairs', score: 4 }],
  });
  await submitCheckIn(clinic, patient, { note: 'Slept badly.' });
  await sendMessage(clinic, patient, therapist, { text: 'Is swelling normal?' });
  await sendMessage(clinic, therapist, patient, { text: 'Yes, for now.' });
  for (const [day, isGiven] of [
    ['02', false],
    ['03', true],
    ['04', false],
  ]) {
    clinic.setNow(`2027-02-${day}T15:00:00Z`);
    await setConsent(clinic, patient, 'data', isGiven);
  }
};

describe('a chart whose therapist has left the care team', () => {
  let pair, bundle;

  beforeAll(async () => {
    pair = await createCarePair();
    await addFullChart(pair);
    await pair.clinic.runTransaction(async context =>
      removeFromCareTeam(
        context,
        await context.store.get('users', pair.patient.id),
        pair.therapist.id,
      ),
    );
    bundle = await exportBundle(pair);
  });

  const findObservation = pattern =>
    listResources(bundle, 'Observation').find(({ code }) => pattern.test(code.text));

  test('passes R4 validation', () => {
    expect(validateBundle(bundle)).toEqual([]);
  });

  test('fails R4 validation without a required element', () => {
    const invalidBundle = structuredClone(bundle);
    delete listResources(invalidBundle, 'Observation')[0].status;
    expect(() => validateBundle(invalidBundle)).toThrow(/Missing required property/);
  });

  test('resolves every reference', () => {
    expect(listUnresolvedReferences(bundle)).toEqual([]);
  });

  test('has every resource type', () => {
    expect([...new Set(bundle.entry.map(entry => entry.resource.resourceType))].sort()).toEqual([
      'Appointment',
      'CarePlan',
      'Communication',
      'Condition',
      'Consent',
      'DocumentReference',
      'Observation',
      'Patient',
      'Practitioner',
      'QuestionnaireResponse',
      'RiskAssessment',
    ]);
  });

  test('has no empty value', () => {
    expect(JSON.stringify(bundle)).not.toMatch(/null|""|\[]|{}/);
  });

  test('keeps a pain rating of zero', () => {
    expect(findObservation(/Heel slides/).component[0]).toMatchObject({
      code: { coding: [{ code: '72514-3' }] },
      valueInteger: 0,
    });
  });

  test('marks a score that was entered in error', () => {
    expect(findObservation(/LEFS/).status).toBe('entered-in-error');
  });

  test('links a plan version to the one that it replaced', () => {
    const plans = listResources(bundle, 'CarePlan');
    const replacedPlan = plans.find(plan => plan.status === 'revoked');
    expect(plans.find(plan => plan.status === 'active').replaces).toEqual([
      { reference: `CarePlan/${replacedPlan.id}` },
    ]);
  });

  test('attaches the note and its addendum unaltered', () => {
    const [{ content }] = listResources(bundle, 'DocumentReference');
    expect(Buffer.from(content[0].attachment.data, 'base64').toString()).toMatch(
      /Knee is stiff.*Addendum 1\nRodilla izquierda, según 李\./s,
    );
  });

  test('ends a consent at its withdrawal', () => {
    expect(listResources(bundle, 'Consent').at(-1)).toMatchObject({
      status: 'inactive',
      provision: { period: { start: '2027-02-03T15:00:00.000Z', end: '2027-02-04T15:00:00.000Z' } },
    });
  });

  test('omits the therapist’s email address', () => {
    expect(JSON.stringify(bundle)).not.toContain(pair.therapist.email);
  });
});

test('a new patient’s bundle is valid', async () => {
  const { clinic } = await createCarePair();
  expect(
    validateBundle(await exportBundle({ clinic, patient: await clinic.addPatient() })),
  ).toEqual([]);
});

test('another patient’s chart changes nothing in the bundle', async () => {
  const pair = await createCarePair();
  const { entry: expectedEntries } = await exportBundle(pair);
  const otherPatient = await pair.clinic.addPatient();
  await pair.clinic.assign(pair.therapist, otherPatient);
  await addFullChart({ ...pair, patient: otherPatient });
  expect((await exportBundle(pair)).entry).toEqual(expectedEntries);
});

test('omits a draft note', async () => {
  const { clinic, therapist, patient } = await createCarePair();
  const visit = await createCompletedVisit(clinic, therapist, patient);
  await clinic.call(therapist, 'notes.saveDraft', {
    appointmentId: visit.id,
    sections: SAMPLE_SECTIONS,
  });
  expect(listResources(await exportBundle({ clinic, patient }), 'DocumentReference')).toEqual([]);
});
