import { INVITE_LIFETIME_DAYS } from '../../domain/admin/invites.js';
import { logFailure } from '../core/errors.js';

const SUBJECT = 'Your invite to Mendstep';
const DESTINATION_BY_ROLE = {
  therapist: 'the Mendstep app',
  support: 'your clinic’s Mendstep console',
};

const formatBody = ({ role, code }) =>
  `Your invite code is ${code}. Open ${DESTINATION_BY_ROLE[role]}, choose "I have an invite", and enter the code with this email address. It works once, for ${INVITE_LIFETIME_DAYS} days.`;

/** Resolves to false when no mail was sent. The agent then passes the code on. */
export const sendInviteMail = async ({ gateways }, invite) => {
  if (!gateways.mail) return false;
  try {
    await gateways.mail.send(invite.email, SUBJECT, formatBody(invite));
    return true;
  } catch (error) {
    logFailure('sendInviteMail', error);
    return false;
  }
};
