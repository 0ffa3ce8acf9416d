import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import PrecautionsNotice from '../plan/PrecautionsNotice';
import { Notice } from '../ui';

/** Each plan's precautions, and its start date while that is still ahead. */
const PlanNotices = ({ plans, today }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  return plans.map(plan => (
    <Fragment key={plan.id}>
      {plan.effectiveFrom > today && (
        <Notice
          icon="calendar-start-outline"
          title={t(`disciplines.${plan.discipline}`)}
          message={t('program.startsOn', { date: formatDate(plan.effectiveFrom, 'long') })}
        />
      )}
      <PrecautionsNotice text={plan.precautions} />
    </Fragment>
  ));
};

export default PlanNotices;
