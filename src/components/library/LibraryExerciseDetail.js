import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXERCISE_AREAS } from '../../../functions/domain/library/index';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { toOwnExerciseFields } from '../../../functions/domain/plans/ownExercise';
import { useSetExerciseArchived } from '../../api/services/Library.Service';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { formatDose, formatFrequency } from '../../utils/formatDose';
import ExerciseInstructions from '../exercise/ExerciseInstructions';
import ExercisePicture from '../exercise/ExercisePicture';
import { Button, Card, ErrorNotice, Notice, Row, Screen, Text } from '../ui';
import ExerciseFormSheet from './ExerciseFormSheet';

const LibraryExerciseDetail = ({ exercise, onSaved }) => {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const setArchived = useSetExerciseArchived();
  const [formMode, setFormMode] = useState(null);
  const { id, isOwn, isArchived, dose } = exercise;
  const categories = [
    t(`disciplines.${exercise.discipline}`),
    EXERCISE_AREAS[exercise.area]?.[i18n.language],
  ];

  const toggleArchived = () =>
    setArchived.mutate(
      { id, isArchived: !isArchived },
      {
        onSuccess: () =>
          showToast(t(isArchived ? 'library.restoredToast' : 'library.archivedToast')),
      },
    );
  const archiveButtonProps = {
    isLoading: setArchived.isPending,
    isDisabled: !isOnline,
    onPress: toggleArchived,
  };

  const editButtons = (
    <Row gap="sm" canWrap>
      <Button
        variant="tinted"
        icon="content-copy"
        label={t('library.copy')}
        isFlexible
        onPress={() => setFormMode('copy')}
      />
      {isOwn && (
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          isFlexible
          onPress={() => setFormMode('edit')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={getExerciseText(exercise, i18n.language).title}
      subtitle={categories.filter(Boolean).join(' · ')}
      isForm
      footer={
        <>
          <ErrorNotice error={setArchived.error} />
          {isArchived ? (
            <Button label={t('library.restore')} {...archiveButtonProps} />
          ) : (
            editButtons
          )}
        </>
      }
    >
      {isArchived && (
        <Notice
          icon="archive-outline"
          title={t('library.archived')}
          message={t('library.archivedHint')}
        />
      )}
      {Boolean(exercise.imageId ?? exercise.drawingId) && (
        <ExercisePicture exercise={exercise} isAnimated />
      )}
      <Card gap="none">
        <Text variant="small" isMuted>
          {t('library.usualDose')}
        </Text>
        <Text variant="subheading">
          {formatDose(dose)} · {formatFrequency(dose.timesPerWeek)}
        </Text>
      </Card>
      <ExerciseInstructions exercise={exercise} />
      {isOwn && !isArchived && (
        <Button
          variant="danger"
          icon="archive-outline"
          label={t('library.archive')}
          {...archiveButtonProps}
        />
      )}
      {formMode && (
        <ExerciseFormSheet
          exerciseId={formMode === 'edit' ? id : undefined}
          initialFields={toOwnExerciseFields(exercise, i18n.language)}
          onSaved={onSaved}
          onClose={() => setFormMode(null)}
        />
      )}
    </Screen>
  );
};

export default LibraryExerciseDetail;
