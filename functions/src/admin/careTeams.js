import { careTeamChangeSchema, searchSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { getUsersById } from '../core/users.js';
import { addToCareTeam, removeFromCareTeam } from '../visits/careTeam.js';
import { listPatientIds, searchUsers, toPersonView } from './people.js';

export const listCareTeams = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'careTeam' },
  schema: searchSchema,
  run: async (context, input) => {
    const page = await searchUsers(context, { ...input, roles: ['patient'] });
    const therapistIds = page.items.flatMap(patient => patient.therapistIds);
    const therapists = await getUsersById(context, therapistIds);
    context.audit.patientIds = listPatientIds(page.items);
    const items = page.items.map(patient => ({
      ...toPersonView(patient),
      primaryTherapistId: patient.primaryTherapistId,
      therapists: patient.therapistIds.map(id => toPersonView(therapists[id])),
    }));
    return { ...page, items };
  },
};

export const assignTherapist = {
  roles: ['support'],
  scope: 'input',
  audit: { verb: 'update', recordType: 'careTeam' },
  schema: careTeamChangeSchema,
  run: async (context, { therapistId }) => {
    const { store, patient } = context;
    if (patient.status !== 'active') throw new Refusal('patientAccountClosed');
    const therapist = await store.get('users', therapistId);
    if (therapist?.role !== 'therapist' || therapist.status !== 'active') {
      throw new Refusal('therapistAccountClosed');
    }
    await addToCareTeam(context, patient, therapistId);
    return {};
  },
};

export const unassignTherapist = {
  roles: ['support'],
  scope: 'input',
  audit: { verb: 'delete', recordType: 'careTeam' },
  schema: careTeamChangeSchema,
  run: async (context, { therapistId }) => {
    await removeFromCareTeam(context, context.patient, therapistId);
    return {};
  },
};
