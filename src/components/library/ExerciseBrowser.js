import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTERS, filterExercises } from '../../../functions/domain/plans/libraryFilters';
import { useLibraryExercises } from '../../hooks/useLibrary';
import { EmptyState, PagedList, QueryState } from '../ui';
import LibraryFilters from './LibraryFilters';
import OwnLibraryNotice from './OwnLibraryNotice';

/** The searchable library. A null `initialDiscipline` starts with every discipline. */
const ExerciseBrowser = ({ initialDiscipline, header, renderExercise }) => {
  const { t } = useTranslation();
  const { query, exercises } = useLibraryExercises();
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, discipline: initialDiscipline });
  const matches = useMemo(() => filterExercises(exercises, filters), [exercises, filters]);

  // Keeps the search text if it matches something outside the other filters.
  const clearFilters = () => {
    const searchOnly = { ...EMPTY_FILTERS, searchText: filters.searchText };
    setFilters(filterExercises(exercises, searchOnly).length > 0 ? searchOnly : EMPTY_FILTERS);
  };

  return (
    <PagedList
      // OwnLibraryNotice shows the errors.
      query={{ ...query, isRefetchError: false }}
      items={query.isLoading ? [] : matches}
      renderItem={({ item }) => renderExercise(item)}
      header={
        <>
          {header}
          <LibraryFilters filters={filters} matchCount={matches.length} onChange={setFilters} />
          <OwnLibraryNotice query={query} />
        </>
      }
      ListEmptyComponent={
        query.isLoading ? (
          <QueryState query={query} />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('library.noMatch')}
            message={t('library.noMatchHint')}
            actionLabel={t('library.clearFilters')}
            onAction={clearFilters}
          />
        )
      }
    />
  );
};

export default ExerciseBrowser;
