import { DISCIPLINES } from '../../domain/people.js';
import { isPlanActive } from '../../domain/plans/schedule.js';
import { getDateInZone } from '../../domain/time.js';

const compareByDiscipline = (first, second) =>
  DISCIPLINES.indexOf(first.discipline) - DISCIPLINES.indexOf(second.discipline);

/** At most one plan per discipline. Includes plans that start later; excludes expired ones. */
export const getActivePlans = async (context, patientId) => {
  const { db, store, now } = context;
  const [patient, plans] = await Promise.all([
    context.patient?.id === patientId ? context.patient : store.get('users', patientId),
    store.query(
      db.collection('plans').where('patientId', '==', patientId).where('status', '==', 'active'),
    ),
  ]);
  const today = getDateInZone(now, patient.timezone);
  return plans.filter(plan => isPlanActive(plan, today)).sort(compareByDiscipline);
};
