import { countDueOnDate, isPlanInForce } from '../plans/schedule.js';

const sumBy = (tasks, getValue) => tasks.reduce((sum, task) => sum + getValue(task), 0);

/**
 * What a patient has to do on `date`. A task is `{ plan, item, dueCount, doneCount }`. Logs are
 * matched by exercise, not by item, so that a plan edit keeps what was already done that day.
 */
export const getAgenda = ({ plans, recentLogs }, date) => {
  const logs = recentLogs.filter(log => log.date === date);
  const tasks = plans
    .filter(plan => isPlanInForce(plan, date))
    .flatMap(plan =>
      plan.items.map(item => ({
        plan,
        item,
        dueCount: countDueOnDate(item, date),
        doneCount: logs.filter(
          log => log.exerciseId === item.exerciseId && log.discipline === plan.discipline,
        ).length,
      })),
    );
  return {
    dueTasks: tasks.filter(task => task.dueCount > 0),
    otherTasks: tasks.filter(task => task.dueCount === 0),
    remainingTasks: tasks.filter(task => task.doneCount < task.dueCount),
    dueCount: sumBy(tasks, task => task.dueCount),
    doneCount: sumBy(tasks, task => Math.min(task.doneCount, task.dueCount)),
  };
};
