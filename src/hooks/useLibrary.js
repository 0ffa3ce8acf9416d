import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_EXERCISES, STARTER_TEMPLATES } from '../../functions/domain/library/index';
import { resolveTemplate } from '../../functions/domain/plans/draft';
import { toLibraryExercise } from '../../functions/domain/plans/ownExercise';
import { useOwnExercises, useOwnTemplates } from '../api/services/Library.Service';

/** The therapist's own exercises, which `query` loads, followed by the bundled starter ones. */
export const useLibraryExercises = () => {
  const query = useOwnExercises();
  const exercises = useMemo(
    () => [...(query.data ?? []).map(toLibraryExercise), ...STARTER_EXERCISES],
    [query.data],
  );
  return { query, exercises };
};

/** Own and starter templates, resolved. Starter precautions are in `precautionsLanguage`. */
export const useLibraryTemplates = (disciplines, precautionsLanguage) => {
  const { language } = useTranslation().i18n;
  const { query: exercisesQuery, exercises } = useLibraryExercises();
  const templatesQuery = useOwnTemplates();

  // Own templates refer to own exercises, so they are listed only once both have loaded.
  const query = exercisesQuery.data ? templatesQuery : exercisesQuery;
  const ownTemplates = (query.data ?? []).map(template => ({ ...template, isOwn: true }));
  const starterTemplates = STARTER_TEMPLATES.map(template => ({
    ...template,
    title: template.title[language],
    precautions: template.precautions[precautionsLanguage],
  }));
  const templates = [...ownTemplates, ...starterTemplates]
    .filter(template => disciplines.includes(template.discipline))
    .map(template => resolveTemplate(template, exercises));
  return { query, templates };
};
