import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch, toSearchText } from '../../../functions/domain/text';
import { useCaseload } from '../../api/services/Monitoring.Service';
import { Avatar, ListGroup, ListRow, PagedList, Screen, SearchBox } from '../../components/ui';

const compareByName = (first, second) =>
  toSearchText(first.name) < toSearchText(second.name) ? -1 : 1;

const PatientPicker = ({ title, emptyHint, onSelect }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useCaseload();
  const patients = query.data?.patients
    .filter(patient => matchesSearch(patient.name, searchText))
    .sort(compareByName);

  const renderPatient = ({ item }) => (
    <ListGroup>
      <ListRow
        leading={<Avatar name={item.name} />}
        title={item.name}
        onPress={() => onSelect(item.id)}
      />
    </ListGroup>
  );

  return (
    <Screen title={title} isScrollable={false}>
      <PagedList
        query={query}
        items={patients}
        renderItem={renderPatient}
        header={
          <SearchBox
            label={t('booking.patients.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        empty={{
          icon: 'account-search-outline',
          title: t(searchText ? 'booking.patients.noMatch' : 'booking.patients.empty'),
          message: emptyHint,
        }}
      />
    </Screen>
  );
};

export default PatientPicker;
