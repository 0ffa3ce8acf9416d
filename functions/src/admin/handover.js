// A caseload is too large for one transaction. The remaining work is whichever patients still list
// the therapist, so the console and the sweep can each resume it at any point.
import { userIdSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { queuePush } from '../core/outbox.js';
import { forEachRecord } from '../core/paging.js';
import { updateUser } from '../core/users.js';
import { handOverPatient } from './handOverPatient.js';
import { loadStaffMember } from './people.js';

const PATIENTS_PER_CALL = 10;

export const buildCaseloadQuery = ({ db }, therapistId) =>
  db.collection('users').where('therapistIds', 'array-contains', therapistId);

export const buildPendingHandoversQuery = ({ db }) =>
  db.collection('users').where('handover.isPending', '==', true);

export const createHandover = ({ actor }, successorId) => ({
  isPending: true,
  successorId,
  requestedBy: actor.id,
  patientCount: 0,
  movedVisitCount: 0,
  closedVisitCount: 0,
});

/** Marks the handover as finished once no patient remains, and returns its progress. */
const updateProgress = (parentContext, therapistId) =>
  parentContext.runTransaction(async context => {
    const therapist = await context.store.get('users', therapistId);
    const remainingCount = await context.store.count(buildCaseloadQuery(context, therapistId));
    const { handover } = therapist;
    const { patientCount, movedVisitCount, closedVisitCount } = handover;
    if (handover.isPending && remainingCount === 0) {
      updateUser(context, therapist, { handover: { ...handover, isPending: false } });
      if (movedVisitCount > 0) {
        await queuePush(context, { userId: handover.successorId, kind: 'visitBooked' });
      }
    }
    const isFinished = !handover.isPending || remainingCount === 0;
    return { isFinished, remainingCount, patientCount, movedVisitCount, closedVisitCount };
  });

export const continueHandover = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'account' },
  schema: userIdSchema,
  run: async (context, { userId }) => {
    const { handover } = await loadStaffMember(context, userId, ['therapist']);
    if (!handover) throw new Refusal('notFound');
    return context.store.query(buildCaseloadQuery(context, userId).limit(PATIENTS_PER_CALL));
  },
  afterCommit: async (context, patients, { userId }) => {
    for (const patient of patients) await handOverPatient(context, patient.id, userId);
    return updateProgress(context, userId);
  },
};

export const finishHandovers = {
  schedule: 'every 5 minutes',
  run: context =>
    forEachRecord(context, buildPendingHandoversQuery(context), {}, async therapist => {
      await forEachRecord(context, buildCaseloadQuery(context, therapist.id), {}, patient =>
        handOverPatient(context, patient.id, therapist.id),
      );
      await updateProgress(context, therapist.id);
    }),
};
