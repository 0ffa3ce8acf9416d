import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toLibraryExercise } from '../../../functions/domain/plans/ownExercise';
import { ownExerciseSchema } from '../../../functions/domain/plans/schema';
import { useUploadExercisePhoto } from '../../api/services/Image.Service';
import { useSaveExercise } from '../../api/services/Library.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { createClientId } from '../../utils/clientId';
import { Button, ErrorNotice, FormTextField, SectionTitle, Sheet } from '../ui';
import DoseFields from './DoseFields';
import ExerciseCategoryFields from './ExerciseCategoryFields';
import ExercisePhotoField from './ExercisePhotoField';

const DEFAULT_FIELDS = {
  ...ownExerciseSchema.getDefault(),
  title: '',
  instructions: '',
  sets: 2,
  reps: 10,
  timesPerWeek: 7,
};

/** Edits the exercise `exerciseId`, or creates one without it. `onSaved` gets the library format. */
const ExerciseFormSheet = ({ exerciseId, initialFields, onSaved, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [id] = useState(() => exerciseId ?? createClientId());
  const saveExercise = useSaveExercise();
  const uploadPhoto = useUploadExercisePhoto();
  const { control, handleSubmit, formState } = useSchemaForm(ownExerciseSchema, {
    ...DEFAULT_FIELDS,
    ...initialFields,
  });
  const discipline = useWatch({ control, name: 'discipline' });
  const hasWordList = discipline === 'SLP' || Boolean(initialFields.words);

  const submitForm = handleSubmit(fields => {
    const record = { ...fields, id, isArchived: false };
    saveExercise.mutate(record, {
      onSuccess: () => {
        showToast(t('library.form.saved'));
        onClose();
        onSaved(toLibraryExercise(record));
      },
    });
  });

  return (
    <Sheet
      title={t(exerciseId ? 'library.form.editTitle' : 'library.form.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saveExercise.error} />
          <Button
            label={t('library.form.save')}
            isLoading={saveExercise.isPending}
            isDisabled={!isOnline || uploadPhoto.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('library.form.title')}
        hint={exerciseId && t('library.form.editNotice')}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('library.form.instructions')}
        hint={t('library.form.instructionsHint')}
        multiline
      />
      <FormTextField
        control={control}
        name="stopWhen"
        label={t('library.form.stopWhen')}
        multiline
      />
      <ExercisePhotoField control={control} upload={uploadPhoto} />
      <ExerciseCategoryFields control={control} />
      {hasWordList && (
        <FormTextField
          control={control}
          name="words"
          label={t('library.form.words')}
          hint={t('library.form.wordsHint')}
          multiline
        />
      )}
      <SectionTitle title={t('library.usualDose')} />
      <DoseFields control={control} />
    </Sheet>
  );
};

export default ExerciseFormSheet;
