import { getInviteRefusalReason } from '../../domain/admin/invites.js';
import { inviteCheckSchema, redemptionSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { createUser, setRoleClaim } from '../accounts/createUser.js';
import { findInviteByCode } from './inviteRecords.js';

const loadInvite = async (context, code) => {
  const invite = await findInviteByCode(context, code);
  context.audit.recordId = invite?.id ?? null;
  return invite;
};

const assertRedeemable = (context, invite, redeemer) => {
  const reason = getInviteRefusalReason(invite, redeemer, context.now);
  if (reason) throw new Refusal(reason);
};

/** Called before the login is created, so that a mistyped code or address leaves no login. */
export const checkInvite = {
  roles: ['anonymous'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'invite' },
  schema: inviteCheckSchema,
  run: async (context, { code, email, role }) => {
    assertRedeemable(context, await loadInvite(context, code), { email, role });
    return {};
  },
};

export const redeemInvite = {
  // Staff call this only to retry after a lost reply, which changes nothing.
  roles: ['roleless', 'therapist', 'support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'invite' },
  schema: redemptionSchema,
  run: async (context, { code, role, ...profile }) => {
    const { store, login, actor } = context;
    const invite = await loadInvite(context, code);
    if (actor) {
      if (invite?.redeemedBy !== actor.id) throw new Refusal('emailInUse');
      return actor;
    }
    assertRedeemable(context, invite, { email: login.email, role });
    store.update('invites', invite.id, { status: 'redeemed', redeemedBy: login.uid });
    return createUser(context, login.uid, {
      ...profile,
      ...invite.credentials,
      role: invite.role,
      email: invite.email,
    });
  },
  afterCommit: async (context, user) => {
    await setRoleClaim(context, user);
    return {};
  },
};
