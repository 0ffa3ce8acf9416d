import { Refusal } from '../../domain/Refusal.js';
import { idField } from '../../domain/fields.js';
import { SECOND_MS } from '../../domain/time.js';

const isDocumentId = value => idField.required().isValidSync(value, { strict: true });

// The input is not validated yet: a denied request must still name its patient in the audit event.
const getTargetKey = (scope, rawInput) => {
  const { collection, idField: fieldName } =
    scope === 'input' ? { collection: 'users', idField: 'patientId' } : scope;
  return collection && isDocumentId(rawInput[fieldName]) ? [collection, rawInput[fieldName]] : null;
};

const findPatient = async (store, scope, actor, target) => {
  if (scope === 'none') return null;
  if (scope === 'self') return actor;
  if (scope === 'input') return target;
  if (!target?.patientId) return null;
  return target.patientId === actor?.id ? actor : store.get('users', target.patientId);
};

/** Loads the caller, and the record and patient that the action's `scope` names. */
export const loadSubjects = async ({ store, login }, scope, rawInput) => {
  if (!login) return { actor: null, patient: null, record: null };
  const targetKey = getTargetKey(scope, rawInput);
  const [actor, target = null] = await store.getAll(
    [['users', login.uid], targetKey].filter(Boolean),
  );
  const user = await findPatient(store, scope, actor, target);
  return {
    actor,
    patient: user?.role === 'patient' ? user : null,
    record: scope.collection ? target : null,
  };
};

export const assertCallerAllowed = ({ login, actor }, roles) => {
  if (roles.includes('anonymous')) return;
  if (actor && actor.status !== 'active') throw new Refusal('accountInactive');
  if (actor && login.auth_time * SECOND_MS < actor.sessionsValidFrom) {
    throw new Refusal('sessionEnded');
  }
  if (!roles.includes(actor?.role ?? 'roleless')) throw new Refusal('accessDenied');
};

// Support passes because its role is listed only on actions that return no chart data.
const canAccessPatient = (actor, patient) =>
  actor.id === patient.id || patient.therapistIds.includes(actor.id) || actor.role === 'support';

/** An unknown id gets the same refusal as another person's, so ids cannot be probed. */
export const assertScopeAllowed = ({ actor, patient, record }, scope) => {
  const isTargetMissing = (scope === 'input' && !patient) || (scope.collection && !record);
  if (isTargetMissing || (patient && !canAccessPatient(actor, patient))) {
    throw new Refusal('accessDenied');
  }
};
