import { useTranslation } from 'react-i18next';
import { useActivePlans } from '../../api/services/Plan.Service';
import { EmptyState, QueryState, Stack, Text } from '../ui';
import PlanContents from './PlanContents';
import PlanDates from './PlanDates';

/** Every active plan of the patient, precautions first. Needs a light, scrolling parent. */
const CurrentPlan = ({ patientId }) => {
  const { t } = useTranslation();
  const query = useActivePlans(patientId);

  return (
    <QueryState query={query}>
      {({ plans }) => (
        <Stack gap="xxl">
          {plans.length === 0 && (
            <EmptyState icon="clipboard-text-outline" title={t('plans.none')} />
          )}
          {plans.map(plan => (
            <Stack key={plan.id}>
              <Stack gap="none">
                <Text role="heading" aria-level={2} variant="subheading">
                  {t(`disciplines.${plan.discipline}`)}
                </Text>
                <PlanDates plan={plan} />
              </Stack>
              <PlanContents precautions={plan.precautions} items={plan.items} />
            </Stack>
          ))}
        </Stack>
      )}
    </QueryState>
  );
};

export default CurrentPlan;
