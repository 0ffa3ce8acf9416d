import { joinCall, reportConnection, startVisit } from '../../../dev/clinic/calls.js';
import { SAMPLE_SECTIONS, signNote } from '../../../dev/clinic/notes.js';
import { bookVisit } from '../../../dev/clinic/visits.js';
import { EMPTY_SECTIONS } from '../../../functions/domain/notes/sections.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { loadSignedNote } from '../../../functions/src/notes/signedNote.js';
import { createTestClinic } from '../../support/testClinic.js';

const START_AT = Date.parse('2027-04-05T13:00:00Z');

let clinic, patient, therapist, visit;

const callOnVisit = (user, action, input) =>
  clinic.call(user, action, { appointmentId: visit.id, ...input });

const saveDraft = sections => callOnVisit(therapist, 'notes.saveDraft', { sections });
const getNote = (user = therapist) => callOnVisit(user, 'notes.getNote');
const addAddendum = (clientId, text) =>
  callOnVisit(therapist, 'notes.addAddendum', { clientId, text });

const endVisit = () => {
  clinic.setNow(START_AT + 40 * MINUTE_MS);
  return callOnVisit(therapist, 'calls.endVisit');
};

const addColleague = async () => {
  const colleague = await clinic.addTherapist();
  await clinic.assign(colleague, patient);
  return colleague;
};

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow(START_AT);
  [patient, therapist] = await Promise.all([
    clinic.addPatient({ diagnosisCodes: ['Z96.651'] }),
    clinic.addTherapist(),
  ]);
  visit = await startVisit(clinic, therapist, patient);
});

describe('a draft', () => {
  test('a save changes only the sections that it names', async () => {
    await saveDraft({ subjective: 'Stiff ' });
    await saveDraft({ plan: 'Walk' });
    expect((await getNote()).sections).toEqual({
      ...EMPTY_SECTIONS,
      subjective: 'Stiff ',
      plan: 'Walk',
    });
  });

  test('can be deleted', async () => {
    await saveDraft({ plan: 'Walk' });
    await callOnVisit(therapist, 'notes.deleteDraft');
    expect(await clinic.getRecord('notes', visit.id)).toBeNull();
  });

  test('is hidden from the patient', async () => {
    await saveDraft({ plan: 'Walk' });
    await expect(getNote(patient)).rejects.toThrow('noteNotSigned');
  });

  test('is hidden from a colleague', async () => {
    await saveDraft({ plan: 'Walk' });
    await expect(getNote(await addColleague())).rejects.toThrow('noteNotSigned');
  });

  test.each(['saveDraft', 'deleteDraft', 'signNote'])('denies %s to a colleague', async action => {
    const request = callOnVisit(await addColleague(), `notes.${action}`, {
      sections: SAMPLE_SECTIONS,
    });
    await expect(request).rejects.toThrow('accessDenied');
  });

  test('cannot precede the visit', async () => {
    visit = await bookVisit(clinic, therapist, patient, { startAt: START_AT + DAY_MS });
    await expect(saveDraft({ plan: 'Walk' })).rejects.toThrow('visitNotStarted');
  });

  test('refuses a section over 10,000 characters and names the limit', async () => {
    await expect(saveDraft({ plan: 'x'.repeat(10_001) })).rejects.toMatchObject({
      reason: 'tooLong',
      details: { max: 10_000 },
    });
  });

  test('takes no addendum', async () => {
    await saveDraft({ plan: 'Walk' });
    await expect(addAddendum('first', 'Correction')).rejects.toThrow('noteNotSigned');
  });

  test('is not returned by loadSignedNote', async () => {
    await saveDraft({ plan: 'Walk' });
    expect(await clinic.runTransaction(context => loadSignedNote(context, visit.id))).toBeNull();
  });
});

describe('signing', () => {
  test('is refused while the visit is open', async () => {
    await expect(signNote(clinic, therapist, visit)).rejects.toThrow('noteVisitOpen');
  });

  test('is refused for a note of only whitespace', async () => {
    await endVisit();
    await expect(
      signNote(clinic, therapist, visit, { ...EMPTY_SECTIONS, plan: ' \n' }),
    ).rejects.toThrow('noteEmpty');
  });

  test('records the telehealth header', async () => {
    await joinCall(clinic, patient, visit, { region: 'OH' });
    await callOnVisit(therapist, 'calls.confirmLicensure', { region: 'OH' });
    await joinCall(clinic, patient, visit, { region: 'OH' });
    await reportConnection(clinic, patient, visit);
    await endVisit();
    const { header } = await signNote(clinic, therapist, visit);
    expect(header).toMatchObject({
      startedAt: START_AT,
      endedAt: START_AT + 40 * MINUTE_MS,
      minutes: 40,
      modality: 'video',
      location: { region: 'OH', source: 'selfReported' },
      confirmations: [{ region: 'OH', confirmedAt: START_AT }],
      consentAt: patient.consentTelehealth,
      diagnosisCodes: ['Z96.651'],
      signer: { name: therapist.name, discipline: 'PT', licenseState: 'NY' },
    });
  });

  test('does not count the minutes after the patient left', async () => {
    await joinCall(clinic, patient, visit, { sessionId: 'last' });
    await reportConnection(clinic, patient, visit);
    clinic.setNow(START_AT + 25 * MINUTE_MS);
    await callOnVisit(patient, 'calls.leaveRoom', { sessionId: 'last' });
    await endVisit();
    expect((await signNote(clinic, therapist, visit)).header.minutes).toBe(25);
  });
});

describe('a signed note', () => {
  let signedNote;

  beforeEach(async () => {
    await endVisit();
    signedNote = await signNote(clinic, therapist, visit);
    clinic.setNow(START_AT + DAY_MS);
  });

  test.each(['saveDraft', 'deleteDraft', 'signNote'])('refuses %s', async action => {
    const sections = { ...SAMPLE_SECTIONS, plan: 'Changed' };
    await expect(callOnVisit(therapist, `notes.${action}`, { sections })).rejects.toThrow(
      'noteSigned',
    );
  });

  test('is unchanged by a retry of the same signature', async () => {
    expect(await signNote(clinic, therapist, visit)).toEqual(signedNote);
  });

  test('keeps its header when the diagnoses change', async () => {
    await clinic.db.doc(`users/${patient.id}`).update({ diagnosisCodes: ['M54.50'] });
    expect((await getNote()).header.diagnosisCodes).toEqual(['Z96.651']);
  });

  test('is readable by the patient', async () => {
    expect((await getNote(patient)).sections).toEqual(SAMPLE_SECTIONS);
  });

  test('lists addenda in order, each with its author and time', async () => {
    await addAddendum('z', 'First');
    await addAddendum('a', 'Second');
    const note = await clinic.runTransaction(context => loadSignedNote(context, visit.id));
    const signature = { authorName: therapist.name, createdAt: START_AT + DAY_MS };
    expect(note.addenda).toMatchObject([
      { text: 'First', ...signature },
      { text: 'Second', ...signature },
    ]);
  });

  test('stores a retried addendum once', async () => {
    await addAddendum('first', 'Correction');
    await addAddendum('first', 'Correction');
    expect((await getNote()).addenda).toHaveLength(1);
  });

  test('refuses to rewrite an addendum', async () => {
    await addAddendum('first', 'Correction');
    await expect(addAddendum('first', 'Rewritten')).rejects.toThrow('addendumExists');
  });

  test('refuses a 51st addendum', async () => {
    await clinic.db.doc(`notes/${visit.id}`).update({ addendumCount: 50 });
    await expect(addAddendum('extra', 'Correction')).rejects.toThrow('tooManyAddenda');
  });
});
