// Generated from the action tables, so a new action is covered as soon as it is listed.
import { WriteBatch } from 'firebase-admin/firestore';
import { ALL_ACTIONS, getOutcome, prepareAction } from '../../support/actions.js';

const SUPPORT_AREAS = ['accounts', 'admin'];

const failAuditWrites = () => {
  const { create } = WriteBatch.prototype;
  vi.spyOn(WriteBatch.prototype, 'create').mockImplementation(function (reference, data) {
    if (reference.parent.id === 'auditEvents') throw new Error('auditEvents is unavailable');
    return create.call(this, reference, data);
  });
};

afterEach(() => vi.restoreAllMocks());

test('support can call no action of a clinical area', () => {
  const supportActions = ALL_ACTIONS.filter(([, { roles }]) => roles.includes('support'));
  const areas = new Set(supportActions.map(([name]) => name.split('.')[0]));
  expect(SUPPORT_AREAS).toEqual(expect.arrayContaining([...areas]));
});

describe.each(ALL_ACTIONS)('%s', (name, { roles, scope }) => {
  const isPublic = roles.includes('anonymous');
  const hasTarget = scope !== 'none' && scope !== 'self';
  const excludedRoles = ['patient', 'therapist', 'support', 'roleless'].filter(
    role => !isPublic && !roles.includes(role),
  );

  describe.each(roles)('with an input that is valid for %s', role => {
    let clinic, callers, caller, input;
    beforeAll(async () => ({ clinic, callers, caller, input } = await prepareAction(name, role)));

    const callAndListNewEvents = async user => {
      const listEvents = () => clinic.listRecords('auditEvents', { action: name });
      const earlierIds = (await listEvents()).map(event => event.id);
      const outcome = await getOutcome(clinic.call(user, name, input));
      return { outcome, events: (await listEvents()).filter(({ id }) => !earlierIds.includes(id)) };
    };

    if (!isPublic) {
      test('a signed-out caller is refused', async () => {
        expect(await getOutcome(clinic.call(null, name, input))).toBe('unauthenticated');
      });
    }

    test.each(excludedRoles)('the role %s is denied and audited', async excludedRole => {
      const user = callers[excludedRole];
      expect(await callAndListNewEvents(user)).toMatchObject({
        outcome: 'accessDenied',
        events: [{ actorId: user.id, outcome: 'denied' }],
      });
    });

    if (hasTarget && ['patient', 'therapist'].includes(role)) {
      test(`an unrelated ${role} is denied, and the event names the patient`, async () => {
        const outsider = await (role === 'patient' ? clinic.addPatient() : clinic.addTherapist());
        expect(await callAndListNewEvents(outsider)).toMatchObject({
          outcome: 'accessDenied',
          events: [{ actorId: outsider.id, outcome: 'denied', patientIds: [callers.patient.id] }],
        });
      });
    }

    if (!isPublic && role !== 'roleless') {
      test('a deactivated caller is refused', async () => {
        const userReference = clinic.db.doc(`users/${caller.id}`);
        await userReference.update({ status: 'deactivated' });
        const outcome = await getOutcome(clinic.call(caller, name, input));
        await userReference.update({ status: 'active' });
        expect(outcome).toBe('accountInactive');
      });
    }

    test('nothing is returned when the audit event cannot be written', async () => {
      failAuditWrites();
      await expect(clinic.call(caller, name, input)).rejects.toThrow('auditEvents is unavailable');
    });

    test('the caller is allowed and audited', async () => {
      expect(await callAndListNewEvents(caller)).toMatchObject({
        outcome: 'allowed',
        events: [{ outcome: 'allowed' }],
      });
    });
  });
});
