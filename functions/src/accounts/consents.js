import { randomUUID } from 'node:crypto';
import { CONSENTS } from '../../domain/accounts/consents.js';
import { consentChangeSchema, pageSchema } from '../../domain/accounts/schema.js';
import { queryPage } from '../core/paging.js';
import { updateUser } from '../core/users.js';
import { cancelFutureVisits } from '../visits/cancellation.js';
import { undoProvisionalAssignments } from '../visits/provisionalAssignments.js';
import { getGuardianName } from './guardian.js';

export const recordConsentEvent = (context, patient, { kind, isGiven, version }) =>
  context.store.create('consentEvents', randomUUID(), {
    patientId: patient.id,
    kind,
    isGiven,
    version,
    guardianName: getGuardianName(context, patient),
    at: context.now,
  });

export const setConsent = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'update', recordType: 'consent' },
  schema: consentChangeSchema,
  run: async (context, change) => {
    const { patient, now } = context;
    const { field } = CONSENTS[change.kind];
    if (Boolean(patient[field]) === change.isGiven) return {};
    updateUser(context, patient, { [field]: change.isGiven ? now : null });
    recordConsentEvent(context, patient, change);
    if (change.kind === 'telehealth' && !change.isGiven) {
      const closedVisits = await cancelFutureVisits(context, { patientId: patient.id });
      await undoProvisionalAssignments(context, closedVisits);
    }
    return {};
  },
};

export const listConsentEvents = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'consent' },
  schema: pageSchema,
  run: (context, { cursor }) => {
    const query = context.db
      .collection('consentEvents')
      .where('patientId', '==', context.patient.id);
    return queryPage(context, query, { orderBy: 'at', direction: 'desc', cursor });
  },
};
