import { object } from 'yup';
import { toTherapistView } from '../visits/therapists.js';

export const getCareTeam = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'careTeam' },
  schema: object(),
  run: async ({ store, patient }) => {
    const therapists = await store.getMany('users', patient.therapistIds);
    return {
      therapists: therapists
        .filter(therapist => therapist.status === 'active')
        .map(therapist => ({
          ...toTherapistView(therapist, patient),
          disciplines: therapist.disciplines,
        })),
    };
  },
};
