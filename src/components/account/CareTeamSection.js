import { useTranslation } from 'react-i18next';
import { useCareTeam } from '../../api/services/Account.Service';
import { navigateTo } from '../../config/navigationRef';
import { formatDisciplines } from '../../utils/formatDisciplines';
import { Avatar, ListGroup, ListRow, QueryState, SectionTitle, SkeletonRows } from '../ui';

const CareTeamSection = () => {
  const { t } = useTranslation();
  const query = useCareTeam();

  const renderTherapist = ({ id, name, disciplines, licenseStates }) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={t('profile.therapistCredentials', {
        disciplines: formatDisciplines(disciplines),
        states: licenseStates.join(', '),
      })}
    />
  );

  return (
    <>
      <SectionTitle title={t('profile.careTeam')} />
      <QueryState query={query} skeleton={<SkeletonRows count={1} />}>
        {({ therapists }) => (
          <ListGroup>
            {therapists.map(renderTherapist)}
            {therapists.length === 0 && (
              <ListRow
                icon="calendar-plus"
                title={t('profile.noCareTeam')}
                subtitle={t('profile.noCareTeamHint')}
                onPress={() => navigateTo('Booking')}
              />
            )}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
};

export default CareTeamSection;
