import { useState } from 'react';
import { listQuestions } from '../../functions/domain/checkIns/questions';
import { listWarningSignIds } from '../../functions/domain/checkIns/warningSigns';

/**
 * The position in a check-in: one step per question, then one for the note. An answer that reports
 * warning signs is followed by their advice, during which `adviceSignIds` is not empty.
 */
export const useCheckInSteps = (disciplines, answers) => {
  const [questions] = useState(() => listQuestions(disciplines));
  const [stepIndex, setStepIndex] = useState(0);
  const [adviceSignIds, setAdviceSignIds] = useState([]);
  const [confirmedSignIds, setConfirmedSignIds] = useState([]);
  const question = questions[stepIndex];
  const isShowingAdvice = adviceSignIds.length > 0;

  const goForward = () => {
    const signIds = listWarningSignIds({ [question.id]: answers[question.id] });
    if (signIds.length > 0 && !isShowingAdvice) {
      setAdviceSignIds(signIds);
      setConfirmedSignIds(listWarningSignIds(answers));
      return;
    }
    setAdviceSignIds([]);
    setStepIndex(stepIndex + 1);
  };

  const goBack = () => (isShowingAdvice ? setAdviceSignIds([]) : setStepIndex(stepIndex - 1));

  return {
    question,
    stepIndex,
    stepCount: questions.length + 1,
    adviceSignIds,
    confirmedSignIds,
    isShowingAdvice,
    canGoBack: isShowingAdvice || stepIndex > 0,
    goForward,
    goBack,
  };
};
