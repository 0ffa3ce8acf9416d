import { createCompletedVisit } from '../../../dev/clinic/calls.js';
import { SAMPLE_SECTIONS } from '../../../dev/clinic/notes.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { readPdfText } from '../../support/pdfText.js';
import { addSignedNote, createCarePair } from './fixture.js';

let pair;

beforeEach(async () => {
  pair = await createCarePair();
});

const exportNote = appointmentId =>
  pair.clinic.call(pair.therapist, 'records.exportNote', { appointmentId });

const exportNoteText = async note => readPdfText(await exportNote(await addSignedNote(pair, note)));

test('prints the sections, the signature and then each addendum', async () => {
  expect(await exportNoteText({ addenda: ['Left knee.', 'Called the surgeon.'] })).toMatch(
    /SubjectiveKnee is stiff.*PlanAdd step-ups.*Signed electronically by Dana Whitfield, PT.*Feb 1, 2027, 10:00 AM EST.*Addendum 1Left knee.*Addendum 2Called the surgeon/s,
  );
});

test('prints where the patient was and how that was found', async () => {
  expect(await exportNoteText()).toContain('New York (self-reported)');
});

test('keeps every character of the longest section, even with no spaces', async () => {
  const text = await exportNoteText({
    sections: { objective: 'Q'.repeat(LIMITS.noteSectionLength) },
  });
  expect(text.match(/Q/g)).toHaveLength(LIMITS.noteSectionLength);
});

test.each([
  ['accents', 'Zoë Łukasiewicz-Peña', 'Zoë Łukasiewicz-Peña'],
  ['letters that only the fallback font has', 'Nguyễn Thị, Петрова', 'Nguyễn Thị, Петрова'],
  ['clinical symbols', 'Flexion ≥ 95° ± 5', 'Flexion ≥ 95° ± 5'],
  ['characters that no font has as code points', 'Mrs. 李 👍', 'Mrs. [U+674E] [U+1F44D]'],
  ['a tab as a space', 'Left\t4/5', 'Left 4/5'],
  [
    'markup literally',
    '<b>{{name}}</b> & $t(document.page)',
    '<b>{{name}}</b> & $t(document.page)',
  ],
])('prints %s', async (_kind, subjective, expected) => {
  expect(await exportNoteText({ sections: { subjective } })).toContain(expected);
});

test('refuses a draft, also for its author', async () => {
  const { clinic, therapist, patient } = pair;
  const visit = await createCompletedVisit(clinic, therapist, patient);
  await clinic.call(therapist, 'notes.saveDraft', {
    appointmentId: visit.id,
    sections: SAMPLE_SECTIONS,
  });
  await expect(exportNote(visit.id)).rejects.toMatchObject({ reason: 'noteNotSigned' });
});
