import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createMessage } from '../../../functions/domain/fields';
import { MAX_DIFFICULTY, MAX_PAIN, isHighPain } from '../../../functions/domain/logs/rules';
import { logSchema } from '../../../functions/domain/logs/schema';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { useSaveLog } from '../../api/services/LogQueue.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { createClientId } from '../../utils/clientId';
import { formatDose } from '../../utils/formatDose';
import {
  Button,
  ErrorNotice,
  FormNumberScale,
  FormStepper,
  FormTextField,
  Notice,
  Screen,
  Stack,
} from '../ui';

const MAX_EXTRA_SETS = 10;

const requireRating = name => logSchema.fields[name].required(createMessage('ratingRequired'));

const formSchema = logSchema
  .pick(['setsDone', 'note'])
  .shape({ pain: requireRating('pain'), difficulty: requireRating('difficulty') });

/** A whole screen. `completedSetCount` comes from the guided workout, whose work must not be lost. */
const LogForm = ({ task, completedSetCount, onSaved }) => {
  const { t, i18n } = useTranslation();
  const { item } = task;
  // One id per form, so that repeated taps on Save make one log.
  const [clientId] = useState(createClientId);
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
    setsDone: completedSetCount ?? item.sets,
    pain: null,
    difficulty: null,
    note: '',
  });
  const pain = useWatch({ control, name: 'pain' });
  const allowLeaving = useUnsavedGuard(formState.isDirty || completedSetCount > 0);
  const saveLog = useSaveLog(task);

  const submitLog = handleSubmit(values =>
    saveLog.mutate(
      { ...values, clientId, note: values.note || null },
      {
        onSuccess: () => {
          allowLeaving();
          onSaved(values);
        },
      },
    ),
  );

  return (
    <Screen
      isForm
      title={getExerciseText(item.exercise, i18n.language).title}
      subtitle={formatDose(item)}
      footer={
        <>
          <ErrorNotice error={saveLog.error} />
          <Button
            icon="check"
            label={t('logForm.save')}
            isLoading={saveLog.isPending}
            onPress={submitLog}
          />
        </>
      }
    >
      <Stack gap="xl">
        <FormNumberScale
          control={control}
          name="pain"
          label={t('logForm.pain')}
          min={0}
          max={MAX_PAIN}
          minLabel={t('logForm.noPain')}
          maxLabel={t('logForm.worstPain')}
        />
        {isHighPain(pain) && <Notice role="alert" tone="danger" message={t('highPain.advice')} />}
        <FormNumberScale
          control={control}
          name="difficulty"
          label={t('logForm.difficulty')}
          min={1}
          max={MAX_DIFFICULTY}
          minLabel={t('logForm.veryEasy')}
          maxLabel={t('logForm.veryHard')}
        />
        <FormStepper
          control={control}
          name="setsDone"
          label={t('logForm.setsDone')}
          min={0}
          max={item.sets + MAX_EXTRA_SETS}
        />
        <FormTextField control={control} name="note" label={t('logForm.note')} multiline />
      </Stack>
    </Screen>
  );
};

export default LogForm;
