import { logExercises } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { updateUser } from '../../../functions/src/core/users.js';
import { createTestClinic } from '../../support/testClinic.js';

/** 12:00 in Los Angeles, during standard time. */
export const getNoon = date => Date.parse(`${date}T20:00:00Z`);

const TWO_DAILY_ITEMS = [
  { exerciseId: 'heel-slides', timesPerWeek: 7 },
  { exerciseId: 'quad-sets', timesPerWeek: 7 },
];

export const createItems = timesPerWeek => [{ exerciseId: 'heel-slides', timesPerWeek }];

/** A Los Angeles patient whose plan starts on Monday 2027-02-01, with the clock at that noon. */
export const createFixture = async ({
  items = TWO_DAILY_ITEMS,
  clinic = createTestClinic(),
} = {}) => {
  clinic.setNow(getNoon('2027-02-01'));
  const [therapist, patient] = await Promise.all([
    clinic.addTherapist(),
    clinic.addPatient({ timezone: 'America/Los_Angeles' }),
  ]);
  await clinic.assign(therapist, patient);
  const plan = await prescribePlan(clinic, therapist, patient, { items });
  return {
    clinic,
    therapist,
    patient,
    plan,
    setDate: date => clinic.setNow(getNoon(date)),
    addLogs: entries => logExercises(clinic, patient, plan, entries),
    addLogsOnDates: (dates, loggedPlan = plan) =>
      logExercises(
        clinic,
        patient,
        loggedPlan,
        dates.map(date => ({ loggedAt: getNoon(date) })),
      ),
    deleteLog: ({ clientId }) => clinic.call(patient, 'monitoring.deleteLog', { clientId }),
    getProgress: () => clinic.call(patient, 'monitoring.getProgress'),
    getDetail: (viewer = therapist) =>
      clinic.call(viewer, 'monitoring.getPatientDetail', { patientId: patient.id }),
    getCaseloadRow: async (viewer = therapist) =>
      (await clinic.call(viewer, 'monitoring.getCaseload')).patients[0],
    listAlertPushes: () => clinic.listRecords('outbox', { userId: therapist.id, kind: 'alert' }),
    updatePatient: changes =>
      clinic.runTransaction(context => updateUser(context, patient, changes)),
    addColleague: async discipline => {
      const colleague = await clinic.addTherapist({ disciplines: [discipline] });
      await clinic.assign(colleague, patient);
      return colleague;
    },
  };
};
