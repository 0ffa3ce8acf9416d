import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../utils/describeError';
import Button from './Button';
import Notice from './Notice';

/** Renders nothing while `error` is null, so pass `mutation.error` directly. */
const ErrorNotice = ({ error, title, tone = 'danger', onRetry }) => {
  const { t } = useTranslation();
  const message = describeError(error);
  useAnnouncement(message);
  if (!error) return null;
  return (
    <Notice role="alert" tone={tone} title={title} message={message}>
      {onRetry && <Button variant="outlined" label={t('common.retry')} onPress={() => onRetry()} />}
    </Notice>
  );
};

export default ErrorNotice;
