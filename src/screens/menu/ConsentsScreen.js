import { useTranslation } from 'react-i18next';
import { CONSENT_KINDS } from '../../../functions/domain/accounts/consents';
import { useConsentEvents } from '../../api/services/Account.Service';
import ConsentControl from '../../components/account/ConsentControl';
import {
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  SectionTitle,
  SkeletonRows,
} from '../../components/ui';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const ConsentsScreen = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const query = useConsentEvents();

  const renderEvent = ({ item: { kind, isGiven, guardianName, at } }) => {
    const time = formatDateTime(at, 'medium');
    return (
      <ListGroup>
        <ListRow
          icon={isGiven ? 'check' : 'pause'}
          tone={isGiven ? 'success' : 'attention'}
          title={t(isGiven ? 'consents.eventGiven' : 'consents.eventWithdrawn', {
            title: t(`consents.${kind}.title`),
          })}
          subtitle={guardianName ? t('consents.byGuardian', { time, name: guardianName }) : time}
        />
      </ListGroup>
    );
  };

  return (
    <Screen title={t('menu.Consents')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            {CONSENT_KINDS.map(kind => (
              <ConsentControl key={kind} kind={kind} />
            ))}
            <SectionTitle title={t('consents.history')} />
          </>
        }
        renderItem={renderEvent}
        skeleton={<SkeletonRows count={2} />}
        empty={{ icon: 'history', title: t('consents.noHistory') }}
      />
    </Screen>
  );
};

export default ConsentsScreen;
