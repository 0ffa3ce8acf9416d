import { useTranslation } from 'react-i18next';
import ErrorNotice from './ErrorNotice';

/** Says that the cached data of `query` could not be refreshed. Offline has its own banner. */
const RefetchErrorNotice = ({ query: { isRefetchError, fetchStatus, error, refetch } }) => {
  const { t } = useTranslation();
  if (!isRefetchError || fetchStatus !== 'idle') return null;
  return (
    <ErrorNotice
      tone="attention"
      title={t('common.mayBeOutdated')}
      error={error}
      onRetry={refetch}
    />
  );
};

export default RefetchErrorNotice;
