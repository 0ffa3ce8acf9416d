import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { EMPTY_SECTIONS } from '../../functions/domain/notes/sections';
import { uploadDraftSections } from '../../src/api/services/Note.Service';
import { getAutosave } from '../../src/api/services/NoteDraft.Service';
import SessionNoteScreen from '../../src/screens/SessionNote/SessionNoteScreen';
import VisitNotesScreen from '../../src/screens/patient/VisitNotesScreen';
import UnsignedNotesScreen from '../../src/screens/therapist/UnsignedNotesScreen';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const START_AT = Date.parse('2027-04-05T13:00:00Z');
const HEADER = {
  patientName: PATIENT.name,
  patientDob: PATIENT.dob,
  scheduledAt: START_AT,
  visitStatus: 'completed',
  startedAt: START_AT,
  endedAt: START_AT + 40 * 60_000,
  minutes: 40,
  modality: 'video',
  location: { region: 'OH', source: 'selfReported' },
  confirmations: [{ region: 'OH', confirmedAt: START_AT }],
  consentAt: PATIENT.consentTelehealth,
  diagnosisCodes: [],
  outcomes: [],
  signer: { name: THERAPIST.name, discipline: 'PT', licenseState: 'NY' },
};
const SIGNATURE = { status: 'signed', signedAt: HEADER.endedAt, addenda: [] };

// Autosave state is kept per appointment, so each test uses its own id.
let visitCount = 0;

const renderNote = ({ user = THERAPIST, overrides, responses } = {}) => {
  visitCount += 1;
  const appointmentId = `visit-${visitCount}`;
  const note = {
    appointmentId,
    status: 'draft',
    header: HEADER,
    sections: { ...EMPTY_SECTIONS, plan: 'Ice.' },
    ...overrides,
  };
  return renderScreen(SessionNoteScreen, {
    user,
    params: { appointmentId },
    responses: { 'notes.getNote': note, 'notes.saveDraft': {}, ...responses },
  });
};

const flushEdits = () => act(getAutosave(THERAPIST.id, `visit-${visitCount}`).flushEdits);

afterEach(() => jest.useRealTimers());

test('an autosave never puts the old text back', async () => {
  renderNote();
  await screen.findByLabelText('Plan');
  // Holds back the cache notification, which runs on a timer.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await fillField('Plan', 'Ice daily.');
  await flushEdits();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Ice daily.');
});

test('the note loads when a background upload cancels its first fetch', async () => {
  const getNote = jest
    .fn(({ appointmentId }) => ({
      appointmentId,
      status: 'draft',
      header: HEADER,
      sections: EMPTY_SECTIONS,
    }))
    .mockReturnValueOnce(new Promise(() => {}));
  renderNote({ responses: { 'notes.getNote': getNote } });
  const upload = uploadDraftSections(`visit-${visitCount}`, { plan: 'Ice.' });
  expect(await screen.findByText('Saves as a draft while you type')).toBeOnTheScreen();
  await upload;
});

test('text that conflicts with another device can be added to its section', async () => {
  const sections = { ...EMPTY_SECTIONS };
  const getNote = ({ appointmentId }) => ({
    appointmentId,
    status: 'draft',
    header: HEADER,
    sections: { ...sections },
  });
  const saveDraft = jest.fn().mockRejectedValueOnce(new Refusal('unreachable'));
  renderNote({ responses: { 'notes.getNote': getNote, 'notes.saveDraft': saveDraft } });
  await fillField('Plan', 'Walk.');
  await flushEdits();
  sections.plan = 'Swim.';
  await flushEdits();
  await pressButton('Add to this section');
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Swim.\n\nWalk.');
});

test('carrying the last plan forward keeps the typed plan', async () => {
  renderNote({ responses: { 'notes.getPreviousPlan': { plan: 'Walk daily.' } } });
  await pressButton('Carry last plan forward');
  expect(await screen.findByDisplayValue('Ice.\n\nWalk daily.')).toBeOnTheScreen();
});

test('the inserted summary has adherence, pain, outcomes and diagnoses', async () => {
  const summary = {
    hasPreviousVisit: true,
    hasDataConsent: true,
    fromDate: '2027-03-30',
    toDate: '2027-04-05',
    adherence: { percent: 75, doneCount: 3, dueCount: 4 },
    pain: { mean: 4, worstDay: 6, latestDay: 2 },
    outcomes: [{ name: { en: 'LEFS' }, score: 52, baselineScore: 30, date: '2027-04-01' }],
    diagnosisCodes: ['Z96.651'],
  };
  renderNote({ responses: { 'notes.getProgressSummary': summary } });
  await pressButton('Insert adherence and pain');
  expect(
    await screen.findByDisplayValue(/75% \(3 of 4, .*prorated.*4\/10.*LEFS: 52.*Z96\.651/s),
  ).toBeOnTheScreen();
});

test('a note cannot be signed while the visit is in progress', async () => {
  renderNote({ overrides: { header: { ...HEADER, visitStatus: 'in_progress' } } });
  await screen.findByLabelText('Plan');
  expect(screen.getByRole('button', { name: 'Sign note' })).toBeDisabled();
});

test('a failed signature keeps the typed text', async () => {
  renderNote({ responses: { 'notes.signNote': new Refusal('unreachable') } });
  await fillField('Subjective', 'Less swelling.');
  await pressButton('Sign note');
  await pressButton('Sign and lock');
  await screen.findByText(/could not reach/);
  await pressButton('Cancel');
  expect(screen.getByDisplayValue('Less swelling.')).toBeOnTheScreen();
});

test('deleting a draft leaves the screen', async () => {
  const { getCurrentRoute } = renderNote({
    overrides: { hasDraft: true },
    responses: { 'notes.deleteDraft': {} },
  });
  await pressButton('Delete draft');
  await screen.findByText('Delete this draft?');
  await pressButton('Delete draft');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('a signed note shows the licensure confirmation', async () => {
  renderNote({ overrides: SIGNATURE });
  expect(
    await screen.findByText('Ohio, confirmed by the therapist at 9:00 AM EDT'),
  ).toBeOnTheScreen();
});

test('a patient cannot add an addendum', async () => {
  renderNote({ user: PATIENT, overrides: SIGNATURE });
  await screen.findByText('Signed and locked');
  expect(screen.queryByRole('button', { name: 'Add addendum' })).toBeNull();
});

test('an empty notes history tells the patient when notes appear', async () => {
  renderScreen(VisitNotesScreen, {
    responses: { 'notes.listNotes': { items: [], nextCursor: null } },
  });
  expect(await screen.findByText(/signed note appears here/)).toBeOnTheScreen();
});

test('an unsigned note opens its visit’s note', async () => {
  const item = {
    id: 'visit-a',
    status: 'draft',
    startAt: START_AT,
    discipline: 'PT',
    personName: 'Pat Lee',
  };
  const { getCurrentRoute } = renderScreen(UnsignedNotesScreen, {
    user: THERAPIST,
    routes: ['SessionNote'],
    responses: { 'notes.listUnsignedNotes': { items: [item], nextCursor: null } },
  });
  fireEvent.press(await screen.findByText('Pat Lee'));
  expect(getCurrentRoute()).toMatchObject({
    name: 'SessionNote',
    params: { appointmentId: 'visit-a' },
  });
});
