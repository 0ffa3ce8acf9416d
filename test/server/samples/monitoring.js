import { buildLog, logExercises } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';

const createPlan = ({ clinic, therapist, patient }) =>
  prescribePlan(clinic, therapist, patient, { items: [{ exerciseId: 'heel-slides' }] });

const createLogs = async (fixture, entries) =>
  logExercises(fixture.clinic, fixture.patient, await createPlan(fixture), entries);

export default {
  uploadLogs: async fixture => ({
    logs: [buildLog(await createPlan(fixture), { loggedAt: fixture.clinic.getNow() })],
  }),
  deleteLog: async fixture => {
    const [{ clientId }] = await createLogs(fixture, [{ pain: 2 }]);
    return { clientId };
  },
  listLogs: async ({ patient }) => ({ patientId: patient.id }),
  getProgress: async () => ({}),
  getCaseload: async () => ({}),
  getPatientDetail: async ({ patient }) => ({ patientId: patient.id }),
  reviewAlert: async fixture => {
    await createLogs(fixture, [{ pain: 8 }, { pain: 8 }]);
    return { alertId: `${fixture.patient.id}_pain`, revision: 1 };
  },
};
