export const READ_VERBS = ['read', 'export'];

export const AUDIT_VERBS = [...READ_VERBS, 'create', 'update', 'delete'];

export const AUDIT_RECORD_TYPES = [
  'account',
  'alert',
  'appointment',
  'auditEvent',
  'availability',
  'careTeam',
  'caseload',
  'chart',
  'checkIn',
  'consent',
  'diagnosis',
  'image',
  'invite',
  'licensure',
  'log',
  'message',
  'note',
  'outcome',
  'plan',
  'profile',
  'progress',
  'room',
  'ticket',
];
