import { randomUUID } from 'node:crypto';
import { recordSystemEvent } from '../core/audit.js';
import { createContext } from '../core/context.js';
import { createInvite } from './inviteRecords.js';

/** Invites a support agent with no caller: the operator's database credentials authorize it. */
export const issueOperatorInvite = (services, email) =>
  createContext(services).runTransaction(async context => {
    const invite = await createInvite(context, { clientId: randomUUID(), email, role: 'support' });
    recordSystemEvent(context, {
      action: 'admin.issueOperatorInvite',
      verb: 'create',
      recordType: 'invite',
      recordId: invite.id,
      patientIds: [],
    });
    return invite;
  });
