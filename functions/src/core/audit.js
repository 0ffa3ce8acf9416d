import { randomUUID } from 'node:crypto';

/** Buffers the audit event of the current action. Events point at records and copy none. */
export const recordAuditEvent = ({ store, now, login, actor, audit }, outcome, reason = null) =>
  store.create('auditEvents', randomUUID(), {
    actorId: login?.uid ?? null,
    actorRole: actor?.role ?? null,
    ...audit,
    outcome,
    reason,
    at: now,
  });

/** Buffers the event of work that has no caller. `audit` has the fields of `context.audit`. */
export const recordSystemEvent = ({ store, now }, audit) =>
  recordAuditEvent({ store, now, audit }, 'allowed');
