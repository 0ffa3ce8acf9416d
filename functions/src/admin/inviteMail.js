import { INVITE_LIFETIME_DAYS } from '../../domain/admin/invites.js';
import { logFailure } from '../core/errors.js';

const SUBJECT = 'Your invite to Mendstep';
const DESTINATION_BY_ROLE = {
  therapist: 'the Mendstep app',
  support: 'your clinic’s Mendstep console',
};

const formatEnglishBody = ({ role, code }) =>
  `Your invite code is ${code}. Open ${DESTINATION_BY_ROLE[role]}, choose "I have an invite", and enter the code with this email address. It works once, for ${INVITE_LIFETIME_DAYS} days.`;

const formatSpanishBody = ({ code }) =>
  `Su código de invitación es ${code}. Abra la aplicación Mendstep, elija "Tengo una invitación" y escriba el código con este correo. Sirve una sola vez, durante ${INVITE_LIFETIME_DAYS} días.`;

// A therapist's language is unknown before sign-up. The support console is in English only.
const formatBody = invite =>
  invite.role === 'therapist'
    ? `${formatEnglishBody(invite)}\n\n${formatSpanishBody(invite)}`
    : formatEnglishBody(invite);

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
