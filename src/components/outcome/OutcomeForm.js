import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assessChange } from '../../../functions/domain/outcomes/change';
import { findInstrument } from '../../../functions/domain/outcomes/instruments';
import { CUSTOM_INSTRUMENT } from '../../../functions/domain/outcomes/measures';
import { outcomeSchema, parseValidScore } from '../../../functions/domain/outcomes/schema';
import { useRecordOutcome } from '../../api/services/Outcome.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStepBack } from '../../hooks/useStepBack';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { confirmDiscard } from '../../utils/confirmDiscard';
import {
  Button,
  Card,
  ErrorNotice,
  FormCheckbox,
  FormDateField,
  FormTextField,
  Screen,
} from '../ui';
import CustomMeasureFields from './CustomMeasureFields';
import MeasureCard from './MeasureCard';
import OutcomeChange from './OutcomeChange';

const EMPTY_CUSTOM_MEASURE = { name: '', unit: '', betterDirection: 'higher' };

/** `series` is undefined for the first score of a measure. */
const OutcomeForm = ({ patientId, patientName, today, instrument, series, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordOutcome = useRecordOutcome();
  const [clientId] = useState(createClientId);
  const { control, handleSubmit, setValue, watch, formState } = useSchemaForm(outcomeSchema, {
    clientId,
    patientId,
    instrument,
    customMeasure: series?.customMeasure ?? EMPTY_CUSTOM_MEASURE,
    score: '',
    date: today,
    isBaseline: false,
  });
  const allowLeaving = useUnsavedGuard(formState.isDirty);
  const measure = series ?? findInstrument(instrument);
  const score = parseValidScore(instrument, watch('score'));

  const leaveForm = async () => {
    if (!formState.isDirty || (await confirmDiscard())) onBack();
  };
  useStepBack(leaveForm);

  const saveOutcome = handleSubmit(input =>
    recordOutcome.mutate(input, {
      onError: error => error.reason === 'outcomeExists' && setValue('clientId', createClientId()),
      onSuccess: () => {
        showToast(t('outcome.saved'));
        allowLeaving();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      isForm
      title={t('outcome.recordTitle')}
      subtitle={patientName}
      onBack={leaveForm}
      footer={
        <>
          <ErrorNotice error={recordOutcome.error} />
          <Button
            label={t('common.save')}
            isLoading={recordOutcome.isPending}
            onPress={saveOutcome}
          />
        </>
      }
    >
      {measure ? (
        <MeasureCard measure={measure} baseline={series?.baseline} />
      ) : (
        <CustomMeasureFields control={control} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="score"
          label={t('outcome.score')}
          // A custom score can be negative, and the decimal pad has no minus key.
          keyboardType={
            instrument === CUSTOM_INSTRUMENT ? 'numbers-and-punctuation' : 'decimal-pad'
          }
        />
        {series && score !== null && (
          <OutcomeChange change={assessChange(series, series.baseline.score, score)} />
        )}
        <FormDateField
          control={control}
          name="date"
          label={t('outcome.date')}
          maximumDate={today}
        />
        {series && (
          <FormCheckbox control={control} name="isBaseline" label={t('outcome.useAsBaseline')} />
        )}
      </Card>
    </Screen>
  );
};

export default OutcomeForm;
