import { useTranslation } from 'react-i18next';
import { useTherapistPages } from '../../api/services/Booking.Service';
import { PagedList, Sheet } from '../ui';
import TherapistOption from './TherapistOption';

const TherapistListSheet = ({ discipline, selectedId, onSelect, onClose }) => {
  const { t } = useTranslation();
  const query = useTherapistPages(discipline);

  const renderTherapist = ({ item }) => (
    <TherapistOption
      therapist={item}
      discipline={discipline}
      isSelected={item.id === selectedId}
      onPress={() => onSelect(item.id)}
    />
  );

  return (
    <Sheet title={t('booking.allTherapists')} isScrollable={false} onClose={onClose}>
      <PagedList
        query={query}
        renderItem={renderTherapist}
        empty={{ icon: 'account-search-outline', title: t('booking.noTherapist.patient.title') }}
      />
    </Sheet>
  );
};

export default TherapistListSheet;
