import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EXERCISE_AREAS } from '../../../functions/domain/library/index';
import { DISCIPLINES } from '../../../functions/domain/people';
import { listAreas } from '../../../functions/domain/plans/libraryFilters';
import { ChipGroup } from '../ui';

const ExerciseCategoryFields = ({ control }) => {
  const { t, i18n } = useTranslation();
  const { field: disciplineField } = useController({ control, name: 'discipline' });
  const { field: areaField } = useController({ control, name: 'area' });
  const areaOptions = listAreas(disciplineField.value).map(value => ({
    value,
    label: EXERCISE_AREAS[value][i18n.language],
  }));

  const selectDiscipline = discipline => {
    if (discipline !== disciplineField.value) areaField.onChange(null);
    disciplineField.onChange(discipline);
  };

  return (
    <>
      <ChipGroup
        label={t('library.discipline')}
        options={DISCIPLINES.map(value => ({ value, label: t(`disciplines.${value}`) }))}
        value={disciplineField.value}
        onChange={selectDiscipline}
      />
      <ChipGroup
        label={t('library.area')}
        options={[...areaOptions, { value: null, label: t('library.otherArea') }]}
        value={areaField.value}
        onChange={areaField.onChange}
      />
    </>
  );
};

export default ExerciseCategoryFields;
