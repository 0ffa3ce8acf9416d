import { listConsentsToRenew } from '../../domain/accounts/consents.js';
import { Refusal } from '../../domain/Refusal.js';
import { profileChangesSchema } from '../../domain/accounts/schema.js';
import { getDateInZone } from '../../domain/time.js';
import { updateUser } from '../core/users.js';
import { recordConsentEvent } from './consents.js';
import { assertAgeRules, getGuardianName } from './guardian.js';

// A therapist's disciplines are credentials, which only support sets.
const PATIENT_ONLY_FIELDS = ['dob', 'guardianName', 'disciplines'];

const getPatientChanges = (context, input) => {
  const updatedPatient = { ...context.actor, ...input };
  if (!updatedPatient.phone) throw new Refusal('required', { field: 'phone' });
  assertAgeRules(context, updatedPatient);
  return { ...input, guardianName: getGuardianName(context, updatedPatient) };
};

/** `version` is the consent text that a newly named guardian accepted. */
const renewConsents = (context, updatedPatient, version) => {
  const today = getDateInZone(context.now, updatedPatient.timezone);
  const kinds = listConsentsToRenew(context.actor, updatedPatient, today);
  if (kinds.length > 0 && !version) throw new Refusal('guardianConsentRequired');
  kinds.forEach(kind =>
    recordConsentEvent(context, updatedPatient, { kind, isGiven: true, version }),
  );
};

const getTherapistChanges = input => {
  if (PATIENT_ONLY_FIELDS.some(field => field in input)) throw new Refusal('accessDenied');
  return { ...input };
};

/** Changes only the fields that the input names. */
export const updateProfile = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'update', recordType: 'profile' },
  schema: profileChangesSchema,
  run: (context, { consentVersion, ...input }) => {
    const { actor } = context;
    const changes =
      actor.role === 'patient' ? getPatientChanges(context, input) : getTherapistChanges(input);
    if ('phone' in input && input.phone !== actor.phone) {
      changes.phone = input.phone || null;
      changes.verifiedPhone = null;
    }
    if (actor.role === 'patient') renewConsents(context, { ...actor, ...changes }, consentVersion);
    updateUser(context, actor, changes);
    return {};
  },
};
