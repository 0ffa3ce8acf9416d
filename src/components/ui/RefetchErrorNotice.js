import ErrorNotice from './ErrorNotice';

/** Says that the cached data of `query` could not be refreshed. Offline has its own banner. */
const RefetchErrorNotice = ({ query: { isRefetchError, fetchStatus, error, refetch } }) =>
  isRefetchError && fetchStatus === 'idle' ? <ErrorNotice error={error} onRetry={refetch} /> : null;

export default RefetchErrorNotice;
