import { useTranslation } from 'react-i18next';
import { canDeleteLog } from '../../../functions/domain/logs/rules';
import { MINUTE_MS } from '../../../functions/domain/time';
import { useDeleteLog, useOwnLogs } from '../../api/services/LogQueue.Service';
import LogRow from '../../components/log/LogRow';
import { IconButton, PagedList, QueryState, Screen, StatusPill } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { requestConfirmation, showToast } from '../../store/noticeStore';
import { describeError } from '../../utils/describeError';

const LogHistoryScreen = () => {
  const { t, i18n } = useTranslation();
  const logs = useOwnLogs();
  const deleteLog = useDeleteLog();
  const now = useNow(MINUTE_MS);

  const confirmDeletion = async log => {
    const isConfirmed = await requestConfirmation({
      title: t('logHistory.deleteTitle'),
      message: t('logHistory.deleteMessage', { title: log.title[i18n.language] }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      deleteLog.mutate(log.id, { onError: error => showToast(describeError(error)) });
  };

  const renderLog = ({ item: log }) => {
    const isQueued = log.status === 'queued';
    const deleteButton = (isQueued || canDeleteLog(log, now)) && (
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => confirmDeletion(log)}
      />
    );
    return (
      <LogRow log={log} action={deleteButton}>
        {isQueued && <StatusPill icon="cloud-upload-outline" label={t('logHistory.notUploaded')} />}
      </LogRow>
    );
  };

  return (
    <Screen title={t('logHistory.title')} isScrollable={false}>
      <PagedList
        query={logs}
        // Queued logs fill the list, which would hide that the uploaded ones did not load.
        footer={logs.items.length > 0 && !logs.data && <QueryState query={logs} />}
        renderItem={renderLog}
        empty={{
          icon: 'history',
          title: t('logHistory.empty'),
          message: t('logHistory.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default LogHistoryScreen;
