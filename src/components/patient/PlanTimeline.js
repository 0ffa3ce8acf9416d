import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ListGroup, ListRow, SectionTitle } from '../ui';

const VISIBLE_CHANGE_COUNT = 3;

/** The newest plan versions, which explain the markers on the pain chart. */
const PlanTimeline = ({ patientId, planChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useTimeFormat();
  if (planChanges.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('patientDetail.planChanges')}
        actionLabel={t('patientDetail.actions.planHistory')}
        onAction={() => navigation.navigate('PlanHistory', { patientId })}
      />
      <ListGroup>
        {planChanges
          .slice(-VISIBLE_CHANGE_COUNT)
          .reverse()
          .map(({ date, discipline, version, weeklyCount }) => (
            <ListRow
              key={`${discipline}:${version}`}
              icon="history"
              tone="progress"
              title={t('patientDetail.planVersion', { version, date: formatDate(date) })}
              subtitle={t('patientDetail.planVolume', {
                discipline: t(`disciplines.${discipline}`),
                weeklyCount,
              })}
            />
          ))}
      </ListGroup>
    </>
  );
};

export default PlanTimeline;
