import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits';
import { hasExercise, toggleExercise } from '../../../functions/domain/plans/draft';
import ExerciseBrowser from '../library/ExerciseBrowser';
import LibraryExerciseCard from '../library/LibraryExerciseCard';
import { Button, Icon, Notice, Sheet } from '../ui';

const ExercisePickerSheet = ({ discipline, items, onChange, onClose }) => {
  const { t } = useTranslation();
  const [initialItems] = useState(items);
  const isFull = items.length >= LIMITS.planItemCount;

  const renderExercise = exercise => {
    const isSelected = hasExercise(items, exercise.id);
    return (
      <LibraryExerciseCard
        exercise={exercise}
        role="checkbox"
        aria-checked={isSelected}
        tone={isSelected ? 'tint' : undefined}
        isDisabled={isFull && !isSelected}
        trailing={<Icon name={isSelected ? 'check-circle' : 'plus-circle-outline'} size={28} />}
        onPress={() => onChange(toggleExercise(items, exercise, initialItems))}
      />
    );
  };

  return (
    <Sheet
      title={t('planEditor.addFromLibrary')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {isFull && (
            <Notice
              role="alert"
              tone="attention"
              message={t('planEditor.full', { max: LIMITS.planItemCount })}
            />
          )}
          <Button
            label={t('planEditor.selectionDone', { count: items.length })}
            onPress={onClose}
          />
        </>
      }
    >
      <ExerciseBrowser initialDiscipline={discipline} renderExercise={renderExercise} />
    </Sheet>
  );
};

export default ExercisePickerSheet;
