import { pageSchema } from '../../domain/accounts/schema.js';
import { getInviteStatus } from '../../domain/admin/invites.js';
import { inviteIdSchema, inviteSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { queryPage } from '../core/paging.js';
import { sendInviteMail } from './inviteMail.js';
import { createInvite } from './inviteRecords.js';

const toInviteView = (invite, now) => ({
  id: invite.id,
  email: invite.email,
  role: invite.role,
  credentials: invite.credentials,
  status: getInviteStatus(invite, now),
  createdAt: invite.createdAt,
  expiresAt: invite.expiresAt,
});

export const listInvites = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'invite' },
  schema: pageSchema,
  run: async (context, { cursor }) => {
    const page = await queryPage(context, context.db.collection('invites'), {
      orderBy: 'createdAt',
      direction: 'desc',
      cursor,
    });
    return { ...page, items: page.items.map(invite => toInviteView(invite, context.now)) };
  },
};

export const issueInvite = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'create', recordType: 'invite' },
  schema: inviteSchema,
  run: (context, input) => {
    context.audit.recordId = input.clientId;
    return createInvite(context, input);
  },
  afterCommit: async (context, invite) => ({
    ...invite,
    wasMailed: await sendInviteMail(context, invite),
  }),
};

export const revokeInvite = {
  roles: ['support'],
  scope: { collection: 'invites', idField: 'inviteId' },
  audit: { verb: 'update', recordType: 'invite' },
  schema: inviteIdSchema,
  run: ({ store, record: invite }) => {
    if (invite.status === 'redeemed') throw new Refusal('inviteAlreadyAccepted');
    store.update('invites', invite.id, { status: 'revoked' });
    return {};
  },
};
