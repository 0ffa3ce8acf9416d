import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../ui';

/** Explains why only the bundled starter library is listed when `query` has no data. */
const OwnLibraryNotice = ({ query }) => {
  const { t } = useTranslation();
  if (query.data) return null;
  if (query.isPaused) return <Notice icon="wifi-off" message={t('library.ownOffline')} />;
  return <ErrorNotice error={query.error} onRetry={query.refetch} />;
};

export default OwnLibraryNotice;
