import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { codeSchema } from '../../domain/accounts/schema.js';
import { updateUser } from '../core/users.js';
import { assertCanDeliver, deliverCode } from './codeDelivery.js';
import { consumeSendLimit, issueCode, redeemCode } from './codes.js';
import { findUserByVerifiedPhone } from './logins.js';

const getCodeTarget = ({ actor, login }) => {
  // Otherwise whoever registered another person's address keeps SMS sign-in to their account.
  if (!login.email_verified || login.email !== actor.email) throw new Refusal('emailUnverified');
  if (!actor.phone) throw new Refusal('phoneMissing');
  return { purpose: `verifyPhone:${actor.id}`, address: actor.phone };
};

export const requestPhoneCode = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'account' },
  schema: object(),
  run: async context => {
    const target = getCodeTarget(context);
    assertCanDeliver(context, target.address);
    // Limited per user as well, or one account could text any number of phones.
    await consumeSendLimit(context, context.actor.id);
    return issueCode(context, target);
  },
  afterCommit: async (context, code) => {
    const { phone, language } = context.actor;
    await deliverCode(context, { address: phone, code, language });
    return {};
  },
};

export const verifyPhone = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'update', recordType: 'account' },
  schema: codeSchema,
  run: async (context, { code }) => {
    const { actor } = context;
    const target = getCodeTarget(context);
    if (actor.verifiedPhone === actor.phone) return {};
    await redeemCode(context, target, code);
    if (await findUserByVerifiedPhone(context, actor.phone)) throw new Refusal('phoneInUse');
    updateUser(context, actor, { verifiedPhone: actor.phone });
    return {};
  },
};
