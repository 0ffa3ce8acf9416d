import { PT_CREDENTIALS } from '../../../dev/clinic/invites.js';
import { bookVisit } from '../../../dev/clinic/visits.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { createSupportFixture, expectRefusal, listNames } from './fixture.js';

let clinic, callAsSupport, patient, therapist, pair;

beforeEach(async () => {
  ({ clinic, callAsSupport } = await createSupportFixture());
  [patient, therapist] = await Promise.all([
    clinic.addPatient({
      name: 'José Hernández',
      email: 'jh@example.com',
      diagnosisCodes: ['M54.50'],
    }),
    clinic.addTherapist(),
    clinic.addPatient({ name: 'Ana Hernández' }),
  ]);
  pair = { patientId: patient.id, therapistId: therapist.id };
});

describe('search', () => {
  test.each(['jose', 'Jose\u0301', 'HERNANDEZ, JOS', ' JH@Example.com ', 'jh@'])(
    'finds a patient by %j',
    async search => {
      expect(listNames(await callAsSupport('listCareTeams', { search }))).toEqual([
        'José Hernández',
      ]);
    },
  );

  test('finds a match beyond the first page of namesakes', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () => clinic.addPatient({ name: 'Ana Hernández' })),
    );
    const page = await callAsSupport('listCareTeams', { search: 'jose hernandez' });
    expect(listNames(page)).toEqual(['José Hernández']);
  });

  test('returns no chart data', async () => {
    const { items } = await callAsSupport('listCareTeams', { search: 'jose' });
    expect(items).toEqual([
      {
        id: patient.id,
        name: patient.name,
        email: patient.email,
        role: 'patient',
        status: 'active',
        credentials: null,
        primaryTherapistId: null,
        therapists: [],
      },
    ]);
  });

  test('lists no patients among staff', async () => {
    expect(listNames(await callAsSupport('listStaff'))).toEqual(['Sam Rivera', 'Terry Okafor']);
  });

  test('offers only bookable colleagues as successors', async () => {
    await Promise.all([
      clinic.addTherapist({ name: 'Qualified Colleague' }),
      clinic.addTherapist({ disciplines: ['SLP'] }),
      clinic.addTherapist({ boardCertified: false }),
    ]);
    const input = {
      roles: ['therapist'],
      bookableDisciplines: ['PT'],
      excludedIds: [therapist.id],
    };
    expect(listNames(await callAsSupport('findPeople', input))).toEqual(['Qualified Colleague']);
  });
});

describe('credentials', () => {
  test('list each license state once', async () => {
    const credentials = { ...PT_CREDENTIALS, otherLicenseStates: ['NJ', 'NY', 'NJ'] };
    await callAsSupport('updateCredentials', { userId: therapist.id, credentials });
    expect((await clinic.getRecord('users', therapist.id)).otherLicenseStates).toEqual(['NJ']);
  });

  test('cannot be given to a patient', async () => {
    const input = { userId: patient.id, credentials: PT_CREDENTIALS };
    await expectRefusal(callAsSupport('updateCredentials', input), 'notFound');
  });
});

describe('care teams', () => {
  const readPlans = () =>
    clinic.call(therapist, 'plans.listActivePlans', { patientId: patient.id });

  test('an added therapist can open the chart', async () => {
    await callAsSupport('assignTherapist', pair);
    expect(await readPlans()).toMatchObject({ plans: [] });
  });

  test('the patient is told of an added therapist', async () => {
    await callAsSupport('assignTherapist', pair);
    expect(await clinic.listRecords('outbox')).toMatchObject([
      { userId: patient.id, kind: 'careTeam' },
    ]);
  });

  test('a deactivated therapist cannot be added', async () => {
    await callAsSupport('deactivateStaff', { userId: therapist.id });
    await expectRefusal(callAsSupport('assignTherapist', pair), 'therapistAccountClosed');
  });

  test('a removed therapist is denied the chart', async () => {
    await clinic.assign(therapist, patient);
    await callAsSupport('unassignTherapist', pair);
    await expectRefusal(readPlans(), 'accessDenied');
  });

  test("removal cancels the pair's future visits", async () => {
    await bookVisit(clinic, therapist, patient, { startAt: Date.now() + DAY_MS });
    await callAsSupport('unassignTherapist', pair);
    expect(await clinic.listRecords('appointments')).toMatchObject([{ status: 'cancelled' }]);
  });
});
