import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../utils/describeError';
import EmptyState from './EmptyState';
import RefetchErrorNotice from './RefetchErrorNotice';
import SkeletonRows from './SkeletonRows';

// Retrying cannot change these outcomes.
const FINAL_REASON_ICONS = { accessDenied: 'lock-outline', notFound: 'file-search-outline' };

/** Calls `children(data)` once `query` has data. Until then: offline, error or `skeleton`. */
const QueryState = ({ query, skeleton = <SkeletonRows />, children }) => {
  const { t } = useTranslation();
  const { data, error, isPaused, isFetching, refetch } = query;

  if (data !== undefined) {
    return (
      <>
        <RefetchErrorNotice query={query} />
        {children(data)}
      </>
    );
  }
  if (isPaused || error?.reason === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.noConnection')}
        message={t('common.loadsWhenOnline')}
      />
    );
  }
  if (!error || isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  if (error.reason in FINAL_REASON_ICONS) {
    return <EmptyState icon={FINAL_REASON_ICONS[error.reason]} title={describeError(error)} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      actionLabel={t('common.retry')}
      onAction={() => refetch()}
    />
  );
};

export default QueryState;
