import { array, boolean, mixed, object, string } from 'yup';
import { newPasswordSchema, pageSchema } from '../accounts/schema.js';
import {
  createMessage,
  createTextField,
  dateField,
  disciplinesField,
  emailField,
  idField,
  languageField,
  nameField,
  timeZoneField,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { STATE_CODES } from '../regions.js';
import { TICKET_CATEGORIES } from '../tickets/form.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './invites.js';

export const STAFF_ROLES = ['therapist', 'support'];
export const USER_ROLES = ['patient', ...STAFF_ROLES];
export const TICKET_STATUSES = ['open', 'answered', 'closed'];
export const AUDIT_OUTCOMES = ['allowed', 'denied', 'refused'];

const staffRoleField = string().oneOf(STAFF_ROLES).required();

const stateField = string().oneOf(STATE_CODES).required();

const inviteCodeField = string()
  .transform(value => (typeof value === 'string' ? normalizeInviteCode(value) : value))
  .required()
  .length(INVITE_CODE_LENGTH, createMessage('inviteCodeLength', { length: INVITE_CODE_LENGTH }));

const credentialsSchema = object({
  disciplines: disciplinesField.required(),
  licenseState: stateField,
  otherLicenseStates: array(stateField).max(STATE_CODES.length).default([]),
  boardCertified: boolean().required(),
});

export const inviteSchema = object({
  clientId: idField.required(),
  email: emailField.required(),
  role: staffRoleField,
  credentials: mixed().when('role', ([role], schema) =>
    role === 'therapist' ? credentialsSchema : schema.nullable().strip(),
  ),
});

export const inviteIdSchema = object({ inviteId: idField.required() });

export const inviteCheckSchema = object({
  email: emailField.required(),
  code: inviteCodeField,
  role: staffRoleField,
});

/** The redemption form of someone who already has a login, but no role. */
export const signedInRedemptionFormSchema = object({
  code: inviteCodeField,
  name: nameField.required(),
});

export const redemptionFormSchema = signedInRedemptionFormSchema
  .shape({ email: emailField.required() })
  .concat(newPasswordSchema);

export const redemptionSchema = signedInRedemptionFormSchema.shape({
  role: staffRoleField,
  timezone: timeZoneField.required(),
  language: languageField.required(),
});

export const ticketListSchema = pageSchema.shape({
  status: string().oneOf(TICKET_STATUSES).required(),
  category: string().oneOf(TICKET_CATEGORIES),
});

export const ticketIdSchema = object({ ticketId: idField.required() });

export const replyFormSchema = object({
  reply: createTextField(LIMITS.ticketMaxLength).required(),
});

export const ticketReplySchema = ticketIdSchema
  .concat(replyFormSchema)
  .shape({ previousReply: string().nullable().default(null) });

export const searchSchema = pageSchema.shape({ search: nameField.default('') });

export const peopleSearchSchema = searchSchema.shape({
  roles: array(string().oneOf(USER_ROLES).required()).min(1).max(USER_ROLES.length).required(),
  excludedIds: array(idField.required()).default([]),
  isActiveOnly: boolean().default(false),
  bookableDisciplines: disciplinesField,
});

export const userIdSchema = object({ userId: idField.required() });

export const credentialsChangeSchema = userIdSchema.shape({ credentials: credentialsSchema });

export const deactivationSchema = userIdSchema.shape({
  successorId: idField.nullable().default(null),
});

export const careTeamChangeSchema = object({
  patientId: idField.required(),
  therapistId: idField.required(),
});

export const auditFilterSchema = pageSchema.shape({
  actorId: idField,
  patientId: idField,
  outcome: string().oneOf(AUDIT_OUTCOMES),
  fromDate: dateField,
  toDate: dateField.test(
    'order',
    createMessage('auditDatesReversed'),
    (toDate, { parent }) =>
      !toDate || typeof parent.fromDate !== 'string' || parent.fromDate <= toDate,
  ),
});
