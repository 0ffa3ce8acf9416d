import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlanDraft } from '../../hooks/usePlanDraft';
import { usePlanSubmission } from '../../hooks/usePlanSubmission';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { confirmDiscard } from '../../utils/confirmDiscard';
import { Button, ChipGroup, ErrorNotice, IconButton, Notice, Screen } from '../ui';
import OutdatedPlanSheet from './OutdatedPlanSheet';
import PlanActions from './PlanActions';
import PlanDetailsSection from './PlanDetailsSection';
import PlanExercisesSection from './PlanExercisesSection';

/** Edits the plan of one discipline. `activePlan` is null for a first plan. */
const PlanEditorForm = ({ patient, today, discipline, activePlan, onChangeDiscipline }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const therapist = useCurrentUser();
  const isOnline = useIsOnline();
  const scrollRef = useAnimatedRef();
  const { form, basePlan, isDirty, isOutdated, discardEdits } = usePlanDraft(activePlan, today);
  const allowLeaving = useUnsavedGuard(isDirty);

  const closeEditor = toastText => {
    showToast(toastText);
    allowLeaving();
    navigation.goBack();
  };

  const { submitPlan, isSaving, error, clearError } = usePlanSubmission({
    patientId: patient.id,
    discipline,
    today,
    onSaved: ({ version }) => closeEditor(t('planEditor.saved', { version })),
  });
  const hasConflict = isOutdated && error?.reason === 'planOutdated';
  const isColleaguePlan = Boolean(basePlan) && basePlan.therapistId !== therapist.id;

  const selectDiscipline = async nextDiscipline => {
    if (nextDiscipline === discipline) return;
    if (!isDirty || (await confirmDiscard())) onChangeDiscipline(nextDiscipline);
  };

  return (
    <Screen
      title={t(basePlan ? 'planEditor.editTitle' : 'planEditor.newTitle')}
      subtitle={patient.name}
      scrollRef={scrollRef}
      headerAction={
        <IconButton
          icon="history"
          label={t('planHistory.title')}
          onPress={() => navigation.navigate('PlanHistory', { patientId: patient.id })}
        />
      }
      footer={
        <>
          {!hasConflict && <ErrorNotice error={form.formState.errors.items ?? error} />}
          <Button
            label={t('planEditor.save')}
            isLoading={isSaving}
            isDisabled={!isOnline}
            onPress={form.handleSubmit(values => submitPlan(values, basePlan))}
          />
        </>
      }
    >
      {therapist.disciplines.length > 1 && (
        <ChipGroup
          label={t('library.discipline')}
          options={therapist.disciplines.map(value => ({
            value,
            label: t(`disciplines.${value}`),
          }))}
          value={discipline}
          onChange={selectDiscipline}
        />
      )}
      {isColleaguePlan && (
        <Notice
          tone="attention"
          message={t('planEditor.colleaguePlan', { name: basePlan.therapistName })}
        />
      )}
      <PlanExercisesSection
        form={form}
        discipline={discipline}
        patientLanguage={patient.language}
        scrollRef={scrollRef}
      />
      <PlanDetailsSection
        control={form.control}
        patient={patient}
        basePlan={basePlan}
        today={today}
      />
      <PlanActions
        form={form}
        discipline={discipline}
        basePlan={basePlan}
        isColleaguePlan={isColleaguePlan}
        onEnded={() => closeEditor(t('planEditor.ended'))}
      />
      {hasConflict && (
        <OutdatedPlanSheet
          basePlan={basePlan}
          activePlan={activePlan}
          onOverwrite={form.handleSubmit(values => submitPlan(values, activePlan))}
          onDiscard={() => {
            discardEdits();
            clearError();
          }}
          onClose={clearError}
        />
      )}
    </Screen>
  );
};

export default PlanEditorForm;
