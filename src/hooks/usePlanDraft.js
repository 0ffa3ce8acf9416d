import { useCallback, useEffect, useState } from 'react';
import { planFormSchema } from '../../functions/domain/plans/schema';
import { useSchemaForm } from './useSchemaForm';

const toFormValues = (plan, today) => ({
  items: plan?.items ?? [],
  precautions: plan?.precautions ?? '',
  startDate: plan?.startDate ?? today,
  endDate: plan?.endDate ?? '',
});

/**
 * The editor's form, and `basePlan`, the version that it was loaded from. The form follows
 * `activePlan` only while it has no edits, so a refetch never overwrites them.
 */
export const usePlanDraft = (activePlan, today) => {
  const [basePlan, setBasePlan] = useState(activePlan);
  const form = useSchemaForm(planFormSchema, toFormValues(activePlan, today));
  const { reset } = form;
  const { isDirty } = form.formState;
  const isOutdated = basePlan?.id !== activePlan?.id;

  const discardEdits = useCallback(() => {
    setBasePlan(activePlan);
    reset(toFormValues(activePlan, today));
  }, [activePlan, today, reset]);

  useEffect(() => {
    if (isOutdated && !isDirty) discardEdits();
  }, [isOutdated, isDirty, discardEdits]);

  return { form, basePlan, isDirty, isOutdated, discardEdits };
};
