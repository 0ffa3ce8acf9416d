import { formatNoteHeader } from '../../../functions/domain/format/note';
import { describePlanChange } from '../../../functions/domain/format/planChange';
import { createTimeFormat } from '../../../src/utils/formatTime';

const format = createTimeFormat({ timeZone: 'America/New_York', language: 'en' });

const createEdit = (field, from, to) => ({ kind: 'edited', fields: [field], from, to });

test.each([
  [
    createEdit('amount', { sets: 1, holdSec: 20 }, { sets: 2, reps: 1, holdSec: 5 }),
    '2 sets × 1 rep, hold 5 seconds (was 1 set × 20 seconds)',
  ],
  [createEdit('side', { side: 'left' }, { side: 'both' }), 'Both sides (was left side)'],
  [createEdit('side', { side: null }, { side: 'left' }), 'Left side'],
  [createEdit('note', { note: 'Slowly' }, { note: '' }), 'Note removed'],
  [createEdit('exercise', {}, {}), 'Text or picture updated'],
  [{ kind: 'precautions', to: '' }, 'None'],
  [{ kind: 'endDate', to: '2027-02-14' }, 'Feb 14, 2027'],
])('describePlanChange words %j', (change, expected) => {
  expect(describePlanChange(change, format).details).toEqual([expected]);
});

test('formatNoteHeader omits the rows of a call that never took place', () => {
  const header = {
    patientName: 'Pat Lee',
    patientDob: '1960-03-15',
    scheduledAt: Date.parse('2027-02-01T15:00:00Z'),
    startedAt: null,
    location: null,
    confirmations: [],
    consentAt: null,
    diagnosisCodes: [],
    outcomes: [],
    signer: { name: 'Dana Whitfield', discipline: 'PT', licenseState: 'NY' },
  };
  expect(formatNoteHeader(header, format).map(row => row.label)).toEqual([
    'Patient',
    'Date',
    'Telehealth consent',
    'Diagnoses',
    'Therapist',
  ]);
});
