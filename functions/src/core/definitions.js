import { isSchema } from 'yup';
import { AUDIT_RECORD_TYPES, AUDIT_VERBS } from '../../domain/auditVocabulary.js';

const CALLER_ROLES = ['patient', 'therapist', 'support', 'roleless', 'anonymous'];

const PROPERTY_CHECKS = {
  roles: roles => roles?.length > 0 && roles.every(role => CALLER_ROLES.includes(role)),
  scope: scope => ['none', 'self', 'input'].includes(scope) || (scope?.collection && scope.idField),
  audit: audit =>
    AUDIT_VERBS.includes(audit?.verb) && AUDIT_RECORD_TYPES.includes(audit.recordType),
  schema: isSchema,
  run: run => typeof run === 'function',
};

/** Throws at load time, so an action without an access rule cannot be deployed. */
export const assertActionDefinition = (name, action) => {
  for (const [property, isValid] of Object.entries(PROPERTY_CHECKS)) {
    if (!isValid(action[property])) {
      throw new Error(`Action ${name} has a missing or invalid "${property}" property`);
    }
  }
};
