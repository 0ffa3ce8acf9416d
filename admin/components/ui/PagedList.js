import { describeError } from '../../../src/utils/describeError';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';

const SKELETON_ROW_COUNT = 4;

/** Shows `children` once `query` (from useActionPages) has items, and its other states before. */
const PagedList = ({ query, empty, children }) => {
  const error = query.isPaused ? { reason: 'offline' } : query.error;

  if (error && query.items.length === 0) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title="We could not load this"
        message={describeError(error)}
      >
        <Button label="Retry" isLoading={query.isFetching} onClick={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.isPending) {
    return (
      <div role="status" aria-label="Loading">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <div key={index} className="skeleton-row" />
        ))}
      </div>
    );
  }
  if (query.items.length === 0) return <EmptyState {...empty} />;

  return (
    <>
      {children}
      <div className="list-footer">
        <ErrorNotice error={error} />
        {query.hasNextPage && (
          <Button
            variant="outlined"
            label="Show more"
            isLoading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          />
        )}
      </div>
    </>
  );
};

export default PagedList;
