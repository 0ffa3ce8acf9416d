import { Refusal } from '../../domain/Refusal.js';
import { CONSENT_KINDS } from '../../domain/accounts/consents.js';
import { signUpSchema } from '../../domain/accounts/schema.js';
import { recordConsentEvent } from './consents.js';
import { createUser, setRoleClaim } from './createUser.js';
import { assertAgeRules, getGuardianName } from './guardian.js';
import { getSignInTime } from './sessions.js';

// The guard cannot refuse a revoked session whose login has no user record yet.
const assertNotRevoked = async ({ store, login }) => {
  const revocation = await store.get('revokedLogins', login.uid);
  if (revocation && getSignInTime(login) < revocation.sessionsValidFrom) {
    throw new Refusal('sessionEnded');
  }
};

const createPatient = async (context, input) => {
  const { login, now } = context;
  const { name, dob, phone, disciplines, timezone, language, consentVersion } = input;
  if (!login.email) throw new Refusal('accessDenied');
  await assertNotRevoked(context);
  assertAgeRules(context, input);
  const patient = createUser(context, login.uid, {
    role: 'patient',
    email: login.email,
    name,
    dob,
    phone,
    disciplines,
    timezone,
    language,
    guardianName: getGuardianName(context, input),
    consentTelehealth: now,
    consentData: now,
  });
  for (const kind of CONSENT_KINDS) {
    recordConsentEvent(context, patient, { kind, isGiven: true, version: consentVersion });
  }
  return patient;
};

export const completeSignUp = {
  // A patient calls this only to retry after a lost reply, which changes nothing.
  roles: ['roleless', 'patient'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'account' },
  schema: signUpSchema,
  run: async (context, input) => {
    const patient = context.patient ?? (await createPatient(context, input));
    context.audit.recordId = patient.id;
    context.audit.patientIds = [patient.id];
    return patient;
  },
  afterCommit: async (context, patient) => {
    await setRoleClaim(context, patient);
    return { user: patient };
  },
};
