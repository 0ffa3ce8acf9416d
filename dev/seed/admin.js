import { DAY_MS } from '../../functions/domain/time.js';
import { issueInvite, PT_CREDENTIALS } from '../clinic/invites.js';

export const seedAdmin = async (clinic, { supportAgent, now }) => {
  const setDaysAgo = dayCount => clinic.setNow(now - dayCount * DAY_MS);
  const callAsSupport = (action, input) => clinic.call(supportAgent, `admin.${action}`, input);

  setDaysAgo(19);
  await callAsSupport('replyToTicket', {
    ticketId: 'sample-ticket-pt',
    reply: 'Your New Jersey license is on your profile now.',
  });
  await callAsSupport('closeTicket', { ticketId: 'sample-ticket-pt' });
  await issueInvite(clinic, supportAgent, { email: 'owen.marsh@example.com' });

  setDaysAgo(11);
  await callAsSupport('replyToTicket', {
    ticketId: 'sample-ticket-ruth-earlier',
    reply: 'Yes. Choose a larger text size in your phone’s Settings, and Mendstep will follow it.',
  });

  setDaysAgo(3);
  const mistypedInvite = await issueInvite(clinic, supportAgent, {
    email: 'grace.lui@example.com',
    role: 'support',
  });
  await callAsSupport('revokeInvite', { inviteId: mistypedInvite.id });

  setDaysAgo(2);
  await issueInvite(clinic, supportAgent, { email: 'grace.liu@example.com', role: 'support' });

  setDaysAgo(1);
  await issueInvite(clinic, supportAgent, {
    email: 'elena.sorrel@example.com',
    credentials: { ...PT_CREDENTIALS, disciplines: ['OT'], otherLicenseStates: ['CT', 'NJ'] },
  });
};
