import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ExerciseBrowser from '../../components/library/ExerciseBrowser';
import ExerciseFormSheet from '../../components/library/ExerciseFormSheet';
import LibraryExerciseCard from '../../components/library/LibraryExerciseCard';
import TemplateDetailSheet from '../../components/library/TemplateDetailSheet';
import TemplateList from '../../components/library/TemplateList';
import { Button, Icon, Screen, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { COLORS } from '../../theme';

const SECTIONS = ['exercises', 'templates'];

const LibraryScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { disciplines } = useCurrentUser();
  const [section, setSection] = useState('exercises');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [openTemplate, setOpenTemplate] = useState(null);
  const openExercise = ({ id }) => navigation.navigate('LibraryExercise', { exerciseId: id });

  const sectionControl = (
    <SegmentedControl
      label={t('tabs.Library')}
      options={SECTIONS.map(value => ({ value, label: t(`library.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );

  const renderExercise = exercise => (
    <LibraryExerciseCard
      exercise={exercise}
      trailing={<Icon name="chevron-right" color={COLORS.textSecondary} />}
      onPress={() => openExercise(exercise)}
    />
  );

  return (
    <Screen
      title={t('tabs.Library')}
      isScrollable={section === 'templates'}
      headerAction={
        <Button
          icon="plus"
          label={t('library.new')}
          aria-label={t('library.form.newTitle')}
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      {section === 'exercises' ? (
        <ExerciseBrowser
          initialDiscipline={disciplines.length === 1 ? disciplines[0] : null}
          header={sectionControl}
          renderExercise={renderExercise}
        />
      ) : (
        <>
          {sectionControl}
          <TemplateList
            disciplines={disciplines}
            precautionsLanguage={i18n.language}
            onSelect={setOpenTemplate}
          />
        </>
      )}
      {isFormOpen && (
        <ExerciseFormSheet
          initialFields={{ discipline: disciplines[0] }}
          onSaved={openExercise}
          onClose={() => setIsFormOpen(false)}
        />
      )}
      {openTemplate && (
        <TemplateDetailSheet template={openTemplate} onClose={() => setOpenTemplate(null)} />
      )}
    </Screen>
  );
};

export default LibraryScreen;
