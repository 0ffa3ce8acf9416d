import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlanInForce } from '../../functions/domain/plans/schedule';
import { planFormSchema } from '../../functions/domain/plans/schema';
import { useSavePlan } from '../api/services/Plan.Service';
import { requestConfirmation } from '../store/noticeStore';
import { createClientId } from '../utils/clientId';
import { useCurrentUser } from './useCurrentUser';

/** `submitPlan(values, basePlan)` saves the next version, first asking if it is a colleague's. */
export const usePlanSubmission = ({ patientId, discipline, today, onSaved }) => {
  const { t } = useTranslation();
  const therapist = useCurrentUser();
  const savePlan = useSavePlan();
  const lastRequest = useRef(null);

  // A retry reuses its clientId. An edited draft needs a new one, or the server would treat it as
  // a retry and ignore the edits.
  const getClientId = input => {
    const inputJson = JSON.stringify(input);
    if (lastRequest.current?.inputJson !== inputJson) {
      lastRequest.current = { inputJson, clientId: createClientId() };
    }
    return lastRequest.current.clientId;
  };

  const confirmReplacement = ({ therapistName: name }) =>
    requestConfirmation({
      title: t('planEditor.replaceTitle', { name }),
      message: t('planEditor.replaceMessage', { name }),
      confirmLabel: t('planEditor.replace'),
    });

  const submitPlan = async (values, basePlan) => {
    const isReplacement = Boolean(basePlan) && basePlan.therapistId !== therapist.id;
    if (isReplacement && !(await confirmReplacement(basePlan))) return;
    const input = {
      ...planFormSchema.cast(values, { stripUnknown: true }),
      startDate: basePlan && isPlanInForce(basePlan, today) ? basePlan.startDate : values.startDate,
      patientId,
      discipline,
      baseVersion: basePlan?.version ?? null,
      isReplacementConfirmed: isReplacement,
    };
    savePlan.mutate({ ...input, clientId: getClientId(input) }, { onSuccess: onSaved });
  };

  return {
    submitPlan,
    isSaving: savePlan.isPending,
    error: savePlan.error,
    clearError: savePlan.reset,
  };
};
