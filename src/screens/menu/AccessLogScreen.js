import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupAccessEvents } from '../../../functions/domain/accounts/accessLog';
import { useAccessEvents } from '../../api/services/Account.Service';
import AccessCard from '../../components/account/AccessCard';
import { PagedList, Screen, SectionTitle, Stack, Text } from '../../components/ui';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const AccessLogScreen = () => {
  const { t } = useTranslation();
  const { timeZone, formatRelativeDay } = useTimeFormat();
  const query = useAccessEvents();
  const groups = useMemo(() => groupAccessEvents(query.items, timeZone), [query.items, timeZone]);

  const renderGroup = ({ item, index }) => (
    <Stack>
      {item.date !== groups[index - 1]?.date && (
        <SectionTitle title={formatRelativeDay(item.date)} />
      )}
      <AccessCard group={item} />
    </Stack>
  );

  return (
    <Screen title={t('menu.AccessLog')} isScrollable={false}>
      <PagedList
        query={query}
        items={groups}
        header={<Text isMuted>{t('accessLog.introduction')}</Text>}
        renderItem={renderGroup}
        empty={{
          icon: 'eye-off-outline',
          title: t('accessLog.emptyTitle'),
          message: t('accessLog.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default AccessLogScreen;
