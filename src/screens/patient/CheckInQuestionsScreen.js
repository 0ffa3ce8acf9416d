import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkInSchema } from '../../../functions/domain/checkIns/schema';
import { useSubmitCheckIn, useWarningSignReport } from '../../api/services/CheckIn.Service';
import NoteStep from '../../components/checkIn/NoteStep';
import QuestionStep from '../../components/checkIn/QuestionStep';
import WarningAdvice from '../../components/checkIn/WarningAdvice';
import { Button, ErrorNotice, ProgressBar, Screen } from '../../components/ui';
import { useCheckInSteps } from '../../hooks/useCheckInSteps';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStepBack } from '../../hooks/useStepBack';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { createClientId } from '../../utils/clientId';

const CheckInQuestionsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { disciplines } = useCurrentUser();
  const [clientId] = useState(createClientId);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(checkInSchema, {
    clientId,
    answers: {},
    note: '',
  });
  const { value: answers, onChange: setAnswers } = useController({
    control,
    name: 'answers',
  }).field;
  const steps = useCheckInSteps(disciplines, answers);
  const report = useWarningSignReport(clientId, steps.confirmedSignIds);
  const submitCheckIn = useSubmitCheckIn();
  const allowLeaving = useUnsavedGuard(formState.isDirty);
  const { question, stepIndex, stepCount } = steps;
  const onBack = steps.canGoBack ? steps.goBack : undefined;
  useStepBack(onBack);

  const sendCheckIn = handleSubmit(input =>
    submitCheckIn.mutate(input, {
      onError: error => error.reason === 'checkInExists' && setValue('clientId', createClientId()),
      onSuccess: checkIn => {
        allowLeaving();
        navigation.replace('CheckInResult', { checkInId: checkIn.id });
      },
    }),
  );

  const stepLabel = t('checkIn.step', { number: stepIndex + 1, total: stepCount });
  const progressBar = (
    <ProgressBar label={stepLabel} percent={((stepIndex + 1) / stepCount) * 100} />
  );
  const screenProps = {
    isForm: true,
    title: t('checkIn.title'),
    subtitle: stepLabel,
    onBack,
  };

  // Each step has its own key, so it starts scrolled to the top and stops any reading aloud.
  if (steps.isShowingAdvice) {
    return (
      <Screen key="advice" {...screenProps}>
        <WarningAdvice
          signIds={steps.adviceSignIds}
          deliveryStatus={report.status}
          onRetry={report.retry}
        />
        {/* Not in the footer, where a double tap on Next would dismiss the advice unread. */}
        <Button variant="text" label={t('checkIn.continue')} onPress={steps.goForward} />
      </Screen>
    );
  }

  if (question) {
    const answer = answers[question.id];
    return (
      <Screen
        key={question.id}
        {...screenProps}
        footer={
          <Button
            label={t('common.next')}
            isDisabled={answer === undefined}
            onPress={steps.goForward}
          />
        }
      >
        {progressBar}
        <QuestionStep
          question={question}
          value={answer}
          onChange={value => setAnswers({ ...answers, [question.id]: value })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      key="note"
      {...screenProps}
      footer={
        <>
          <ErrorNotice error={submitCheckIn.error} />
          <Button
            label={t('checkIn.send')}
            isLoading={submitCheckIn.isPending}
            onPress={sendCheckIn}
          />
        </>
      }
    >
      {progressBar}
      <NoteStep control={control} />
    </Screen>
  );
};

export default CheckInQuestionsScreen;
