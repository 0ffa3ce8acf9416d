import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { MINUTE_MS } from '../../domain/time.js';
import { recordSystemEvent } from '../core/audit.js';
import { logFailure } from '../core/errors.js';
import { forEachRecord } from '../core/paging.js';
import { runInBatch } from '../core/store.js';
import { updateUser } from '../core/users.js';
import { cancelFutureVisits } from '../visits/cancellation.js';
import { removeFromCareTeam } from '../visits/careTeam.js';
import { undoProvisionalAssignments } from '../visits/provisionalAssignments.js';
import { ignoreMissingLogin } from './logins.js';
import { getSignInTime } from './sessions.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
const OWNED_COLLECTIONS = ['deviceTokens', 'tickets', 'outbox'];

const leaveCareTeam = async (context, patientId, therapistId) => {
  await removeFromCareTeam(context, await context.store.get('users', patientId), therapistId);
  recordSystemEvent(context, {
    action: 'accounts.purgeDeletedAccounts',
    verb: 'update',
    recordType: 'careTeam',
    recordId: patientId,
    patientIds: [patientId],
  });
};

const leaveCareTeams = (context, therapistId) => {
  const patients = context.db
    .collection('users')
    .where('therapistIds', 'array-contains', therapistId);
  return forEachRecord(context, patients, {}, ({ id }) =>
    context.runTransaction(transaction => leaveCareTeam(transaction, id, therapistId)),
  );
};

/** The idempotent part of a deletion that cannot be one transaction. */
const purgeAccount = (parentContext, user) =>
  runInBatch(parentContext.db, async store => {
    const context = { ...parentContext, store };
    await context.auth.deleteUser(user.id).catch(ignoreMissingLogin);
    if (user.role === 'therapist') await leaveCareTeams(context, user.id);
    for (const collection of OWNED_COLLECTIONS) {
      const query = context.db.collection(collection).where('userId', '==', user.id);
      await forEachRecord(context, query, {}, ({ id }) => store.delete(collection, id));
    }
    store.delete('settings', user.id);
    store.delete('availability', user.id);
    updateUser(context, user, { isPurgePending: false });
  });

/** The chart and the audit trail stay with the clinic. */
export const deleteAccount = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'delete', recordType: 'account' },
  schema: object(),
  run: async context => {
    const { actor, login, now } = context;
    if (now - getSignInTime(login) > MAX_SIGN_IN_AGE_MS) throw new Refusal('recentSignInRequired');
    if (actor.role === 'patient') {
      const closedVisits = await cancelFutureVisits(context, { patientId: actor.id });
      await undoProvisionalAssignments(context, closedVisits);
    } else {
      const closedVisits = await cancelFutureVisits(context, { therapistId: actor.id });
      context.audit.recordId = actor.id;
      context.audit.patientIds = [...new Set(closedVisits.map(visit => visit.patientId))];
    }
    updateUser(context, actor, { status: 'deleted', verifiedPhone: null, isPurgePending: true });
  },
  afterCommit: async context => {
    // The account is already closed, so the user cannot retry; the sweep does.
    await purgeAccount(context, context.actor).catch(error => logFailure('purgeAccount', error));
    return {};
  },
};

export const purgeDeletedAccounts = {
  schedule: 'every 60 minutes',
  run: context => {
    const users = context.db.collection('users').where('isPurgePending', '==', true);
    return forEachRecord(context, users, {}, user => purgeAccount(context, user));
  },
};
