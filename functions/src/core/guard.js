import { Refusal } from '../../domain/Refusal.js';
import { READ_VERBS } from '../../domain/auditVocabulary.js';
import { assertCallerAllowed, assertScopeAllowed, loadSubjects } from './access.js';
import { recordAuditEvent } from './audit.js';
import { createContext } from './context.js';
import { isDenial, toRefusal } from './errors.js';
import { runInBatch, runInTransaction } from './store.js';

const validateInput = (schema, rawInput) => {
  try {
    return schema.validateSync(rawInput, { stripUnknown: true });
  } catch (error) {
    // yup throws a plain TypeError for some values that it cannot cast.
    const { reason = 'invalidValue', details } = error.errors?.[0] ?? {};
    throw new Refusal(reason, { ...details, field: error.path });
  }
};

const authorizeAndRunAction = async (context, action, rawInput) => {
  const runWithStore = READ_VERBS.includes(action.audit.verb) ? runInBatch : runInTransaction;
  const committed = await runWithStore(context.db, async store => {
    context.store = store;
    Object.assign(context, await loadSubjects(context, action.scope, rawInput));
    context.audit.recordId = (context.record ?? context.patient)?.id ?? null;
    context.audit.patientIds = context.patient ? [context.patient.id] : [];
    assertCallerAllowed(context, action.roles);
    const input = validateInput(action.schema, rawInput);
    assertScopeAllowed(context, action.scope);
    const result = await action.run(context, input);
    recordAuditEvent(context, 'allowed');
    return { input, result };
  });
  // The store has committed; `afterCommit` gets a new one from `context.runTransaction`.
  context.store = null;
  return action.afterCommit
    ? action.afterCommit(context, committed.result, committed.input)
    : committed.result;
};

/** The one path into every action: sign-in, account, role, input, care team and audit event. */
export const runGuardedAction = async (services, { name, action, login, rawInput }) => {
  if (!login && !action.roles.includes('anonymous')) throw new Refusal('unauthenticated');
  const context = Object.assign(createContext(services), {
    login,
    audit: { action: name, ...action.audit, recordId: null, patientIds: [] },
  });
  try {
    return await authorizeAndRunAction(context, action, rawInput);
  } catch (error) {
    const refusal = toRefusal(name, error, action.contentionReason);
    const outcome = isDenial(refusal) ? 'denied' : 'refused';
    await runInBatch(context.db, store =>
      recordAuditEvent({ ...context, store }, outcome, refusal.reason),
    );
    throw refusal;
  }
};
