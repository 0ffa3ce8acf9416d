import {
  buildInviteInput,
  buildRedemptionInput,
  issueInvite,
  PT_CREDENTIALS,
} from '../../../dev/clinic/invites.js';
import { fileTicket } from '../../../dev/clinic/messages.js';

const createTicketInput = async ({ clinic, patient }) => {
  const ticket = await fileTicket(clinic, patient, { category: 'bug', text: 'The video froze.' });
  return { ticketId: ticket.id };
};

const createCareTeamInput = async ({ patient, therapist }) => ({
  patientId: patient.id,
  therapistId: therapist.id,
});

const createAuditInput = async ({ patient, therapist }) => ({
  actorId: therapist.id,
  patientId: patient.id,
  outcome: 'allowed',
  fromDate: '2027-01-01',
  toDate: '2027-01-31',
  cursor: null,
});

const deactivateColleague = async ({ clinic, supportAgent }) => {
  const input = { userId: (await clinic.addTherapist()).id };
  await clinic.call(supportAgent, 'admin.deactivateStaff', input);
  return input;
};

export default {
  assignTherapist: createCareTeamInput,
  checkInvite: async ({ clinic, supportAgent }) => {
    const { code, email, role } = await issueInvite(clinic, supportAgent);
    return { code, email, role };
  },
  closeTicket: createTicketInput,
  continueHandover: deactivateColleague,
  deactivateStaff: async ({ clinic, therapist }) => ({
    userId: (await clinic.addTherapist()).id,
    successorId: therapist.id,
  }),
  exportAuditEvents: createAuditInput,
  findPeople: async () => ({
    roles: ['therapist'],
    search: 'oka',
    isActiveOnly: true,
    bookableDisciplines: ['PT'],
  }),
  getWorkload: async ({ therapist }) => ({ userId: therapist.id }),
  issueInvite: async () => buildInviteInput(),
  listAuditEvents: createAuditInput,
  listCareTeams: async () => ({ search: 'lee', cursor: null }),
  listInvites: async () => ({ cursor: null }),
  listStaff: async () => ({ search: '', cursor: null }),
  listTickets: async () => ({ status: 'open', category: 'bug', cursor: null }),
  reactivateStaff: async ({ clinic, supportAgent }) => {
    const input = await deactivateColleague({ clinic, supportAgent });
    await clinic.call(supportAgent, 'admin.continueHandover', input);
    return input;
  },
  redeemInvite: async ({ clinic, supportAgent, caller }) => {
    if (!caller.role) {
      return buildRedemptionInput(await issueInvite(clinic, supportAgent, { email: caller.email }));
    }
    const invite = await issueInvite(clinic, supportAgent, { role: caller.role });
    await clinic.db
      .doc(`invites/${invite.id}`)
      .update({ status: 'redeemed', redeemedBy: caller.id });
    return buildRedemptionInput(invite);
  },
  replyToTicket: async fixture => ({
    ...(await createTicketInput(fixture)),
    reply: 'Please update the app.',
    previousReply: null,
  }),
  revokeInvite: async ({ clinic, supportAgent }) => ({
    inviteId: (await issueInvite(clinic, supportAgent)).id,
  }),
  unassignTherapist: createCareTeamInput,
  updateCredentials: async ({ therapist }) => ({
    userId: therapist.id,
    credentials: { ...PT_CREDENTIALS, otherLicenseStates: ['NJ'] },
  }),
};
