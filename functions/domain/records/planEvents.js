import { getDateInZone } from '../time.js';

/** The `saved` and `ended` events of plan versions, as `{ kind, date, plan }`, oldest first. */
export const listPlanEvents = (plans, timeZone) =>
  plans
    .flatMap(plan => {
      const saved = { kind: 'saved', date: getDateInZone(plan.createdAt, timeZone), plan };
      if (plan.status !== 'ended') return [saved];
      // A plan that was ended on the day of its save has the previous day as `effectiveTo`.
      const date = plan.effectiveTo > saved.date ? plan.effectiveTo : saved.date;
      return [saved, { kind: 'ended', date, plan }];
    })
    .sort((first, second) => first.date.localeCompare(second.date));
