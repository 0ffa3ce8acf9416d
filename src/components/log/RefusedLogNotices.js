import { useTranslation } from 'react-i18next';
import { useDeleteLog, useRefusedLogs } from '../../api/services/LogQueue.Service';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { describeError } from '../../utils/describeError';
import { Button, Notice, Text } from '../ui';

const RefusedLogNotices = () => {
  const { t } = useTranslation();
  const { language, formatDateTime } = useTimeFormat();
  const deleteLog = useDeleteLog();
  return useRefusedLogs().map(log => (
    <Notice
      key={log.id}
      tone="attention"
      title={t('logHistory.refused', { title: log.title[language] })}
      message={describeError({ reason: log.reason })}
    >
      <Text variant="small">
        {t('logHistory.refusedDetails', { time: formatDateTime(log.loggedAt), pain: log.pain })}{' '}
        {log.note}
      </Text>
      <Button
        variant="outlined"
        label={t('logHistory.dismiss')}
        onPress={() => deleteLog.mutate(log.id)}
      />
    </Notice>
  ));
};

export default RefusedLogNotices;
