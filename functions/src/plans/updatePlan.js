/** Buffers the write and returns the updated record, since later reads do not see it. */
export const updatePlan = (context, plan, fields) => {
  context.store.update('plans', plan.id, fields);
  return { ...plan, ...fields };
};
