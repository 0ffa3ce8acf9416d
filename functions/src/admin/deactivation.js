import { deactivationSchema, userIdSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { updateUser } from '../core/users.js';
import { countUnsignedNotes } from '../notes/unsigned.js';
import { buildVisitsQuery } from '../visits/queries.js';
import { isBookableTherapist } from '../visits/therapists.js';
import { buildCaseloadQuery, buildPendingHandoversQuery, createHandover } from './handover.js';
import { revokePendingInvites } from './inviteRecords.js';
import { loadStaffMember } from './people.js';

const assertAnotherAgentIsActive = async ({ db, store }) => {
  const agents = await store.query(
    db.collection('users').where('role', '==', 'support').where('status', '==', 'active').limit(2),
  );
  if (agents.length < 2) throw new Refusal('lastSupportAgent');
};

const assertCanHandOver = async (context, therapist, successorId) => {
  const incomingHandovers = await context.store.query(
    buildPendingHandoversQuery(context).where('handover.successorId', '==', therapist.id),
  );
  if (incomingHandovers.length > 0) throw new Refusal('handoverPending');
  if (!successorId) return;
  const successor = await context.store.get('users', successorId);
  const isQualified = therapist.disciplines.some(discipline =>
    isBookableTherapist(successor, discipline),
  );
  if (successorId === therapist.id || !isQualified) throw new Refusal('successorUnqualified');
};

/** What deactivating a therapist would affect, as counts. */
export const getWorkload = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'account' },
  schema: userIdSchema,
  run: async (context, { userId }) => {
    const { store } = context;
    context.audit.recordId = userId;
    const [patientCount, visitCount, unsignedNoteCount] = await Promise.all([
      store.count(buildCaseloadQuery(context, userId)),
      store.count(buildVisitsQuery(context, { therapistId: userId })),
      countUnsignedNotes(context, userId),
    ]);
    return { patientCount, visitCount, unsignedNoteCount };
  },
};

/** Ends access at once. A therapist's patients follow in `continueHandover`. */
export const deactivateStaff = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'account' },
  schema: deactivationSchema,
  run: async (context, { userId, successorId }) => {
    const user = await loadStaffMember(context, userId);
    if (user.status !== 'active') {
      const isRetry = (user.handover?.successorId ?? null) === successorId;
      if (!isRetry) throw new Refusal('staffAlreadyDeactivated');
      return {};
    }
    const changes = { status: 'deactivated', sessionsValidFrom: context.now };
    if (user.role === 'support') {
      await assertAnotherAgentIsActive(context);
      // The agent has seen these codes, and could use one to get a new account.
      await revokePendingInvites(context, 'createdBy', userId);
    } else {
      await assertCanHandOver(context, user, successorId);
      changes.handover = createHandover(context, successorId);
    }
    updateUser(context, user, changes);
    return {};
  },
};

export const reactivateStaff = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'account' },
  schema: userIdSchema,
  run: async (context, { userId }) => {
    const user = await loadStaffMember(context, userId);
    if (user.status === 'deleted') throw new Refusal('therapistAccountClosed');
    if (user.handover?.isPending) throw new Refusal('handoverPending');
    updateUser(context, user, { status: 'active' });
    return {};
  },
};
