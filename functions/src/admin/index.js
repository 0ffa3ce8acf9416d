import { exportAuditEvents, listAuditEvents } from './auditLog.js';
import { assignTherapist, listCareTeams, unassignTherapist } from './careTeams.js';
import { deactivateStaff, getWorkload, reactivateStaff } from './deactivation.js';
import { continueHandover, finishHandovers } from './handover.js';
import { issueInvite, listInvites, revokeInvite } from './invites.js';
import { findPeople } from './people.js';
import { checkInvite, redeemInvite } from './redeemInvite.js';
import { listStaff, updateCredentials } from './staff.js';
import { closeTicket, listTickets, replyToTicket } from './tickets.js';

export const actions = {
  assignTherapist,
  checkInvite,
  closeTicket,
  continueHandover,
  deactivateStaff,
  exportAuditEvents,
  findPeople,
  getWorkload,
  issueInvite,
  listAuditEvents,
  listCareTeams,
  listInvites,
  listStaff,
  listTickets,
  reactivateStaff,
  redeemInvite,
  replyToTicket,
  revokeInvite,
  unassignTherapist,
  updateCredentials,
};

export const sweeps = { finishHandovers };
