import { useTranslation } from 'react-i18next';
import LibraryExerciseDetail from '../../components/library/LibraryExerciseDetail';
import { EmptyState, QueryState, Screen, SkeletonRows } from '../../components/ui';
import { useLibraryExercises } from '../../hooks/useLibrary';

const LibraryExerciseScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { query, exercises } = useLibraryExercises();
  const exercise = exercises.find(({ id }) => id === route.params.exerciseId);

  if (exercise) {
    return (
      <LibraryExerciseDetail
        exercise={exercise}
        onSaved={({ id }) => navigation.setParams({ exerciseId: id })}
      />
    );
  }
  // An exercise that was just created is missing from the list until the refetch completes.
  return (
    <Screen title={t('tabs.Library')}>
      <QueryState query={query}>
        {() =>
          query.isFetching ? (
            <SkeletonRows />
          ) : (
            <EmptyState icon="file-search-outline" title={t('errors.notFound')} />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default LibraryExerciseScreen;
