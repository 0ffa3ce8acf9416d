import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import PrecautionsNotice from '../plan/PrecautionsNotice';
import { Notice } from '../ui';

/** The start date of each plan that has not begun, then the precautions of all `plans`. */
const PlanNotices = ({ plans, today }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const futurePlans = plans.filter(plan => plan.effectiveFrom > today);
  const precautions = plans.map(plan => plan.precautions).filter(Boolean);
  return (
    <>
      {futurePlans.map(plan => (
        <Notice
          key={plan.id}
          icon="calendar-start-outline"
          title={t(`disciplines.${plan.discipline}`)}
          message={t('program.startsOn', { date: formatDate(plan.effectiveFrom, 'long') })}
        />
      ))}
      <PrecautionsNotice text={precautions.join('\n\n')} />
    </>
  );
};

export default PlanNotices;
