import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterCaseload } from '../../../functions/domain/monitoring/caseload';
import { useCaseload } from '../../api/services/Monitoring.Service';
import AccountNotices from '../../components/account/AccountNotices';
import CaseloadFilters from '../../components/caseload/CaseloadFilters';
import CaseloadHero from '../../components/caseload/CaseloadHero';
import PatientCard from '../../components/caseload/PatientCard';
import { PagedList, Row, Screen, SearchBox, Text } from '../../components/ui';
import NextVisitCard from '../../components/visit/NextVisitCard';

const renderPatient = ({ item }) => <PatientCard patient={item} />;

const CaseloadScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useCaseload();
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const caseload = query.data;
  const hasPatients = caseload?.patients.length > 0;
  const matchingPatients = useMemo(
    () => filterCaseload(caseload?.patients ?? [], { filter, query: deferredSearchText }),
    [caseload, filter, deferredSearchText],
  );

  const showAllPatients = () => {
    setSearchText('');
    setFilter('all');
  };

  const controls = hasPatients && (
    <>
      {/* Hidden during a search, so that the results fit above the keyboard. */}
      {searchText === '' && (
        <>
          <CaseloadHero caseload={caseload} onShowAlerts={() => setFilter('alerts')} />
          {caseload.nextVisit && <NextVisitCard visit={caseload.nextVisit} />}
        </>
      )}
      <SearchBox label={t('caseload.search')} value={searchText} onChangeText={setSearchText} />
      <CaseloadFilters patients={caseload.patients} value={filter} onChange={setFilter} />
      {matchingPatients.length > 0 && (
        <Row justify="space-between" gap="xs" canWrap>
          <Text variant="label" isMuted>
            {t('caseload.sortOrder')}
          </Text>
          <Text variant="label" isMuted>
            {t('caseload.adherenceColumn')}
          </Text>
        </Row>
      )}
    </>
  );
  const noMatchState = {
    icon: 'account-search-outline',
    title: t('caseload.noMatch'),
    actionLabel: t('caseload.showAll'),
    onAction: showAllPatients,
  };
  const noPatientsState = {
    icon: 'account-group-outline',
    title: t('caseload.emptyTitle'),
    message: t('caseload.emptyMessage'),
    actionLabel: t('caseload.setAvailability'),
    onAction: () => navigation.navigate('Availability'),
  };

  return (
    <Screen title={t('tabs.Caseload')} isScrollable={false}>
      <PagedList
        query={query}
        items={matchingPatients}
        renderItem={renderPatient}
        header={
          <>
            <AccountNotices />
            {controls}
          </>
        }
        empty={hasPatients ? noMatchState : noPatientsState}
      />
    </Screen>
  );
};

export default CaseloadScreen;
