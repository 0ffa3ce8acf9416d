import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanVersions } from '../../api/services/Plan.Service';
import PlanContents from '../../components/plan/PlanContents';
import PlanDates from '../../components/plan/PlanDates';
import PlanVersionCard from '../../components/plan/PlanVersionCard';
import { PagedList, Screen, Sheet, SkeletonRows } from '../../components/ui';

const PlanHistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = usePlanVersions(route.params.patientId);
  const [openPlan, setOpenPlan] = useState(null);

  return (
    <Screen title={t('planHistory.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <PlanVersionCard plan={item} onOpen={() => setOpenPlan(item)} />}
        skeleton={<SkeletonRows hasAvatar={false} />}
        empty={{
          icon: 'history',
          title: t('planHistory.empty'),
          message: t('planHistory.emptyHint'),
        }}
      />
      {openPlan && (
        <Sheet
          title={t('plans.version', { version: openPlan.version })}
          onClose={() => setOpenPlan(null)}
        >
          <PlanDates plan={openPlan} />
          <PlanContents precautions={openPlan.precautions} items={openPlan.items} />
        </Sheet>
      )}
    </Screen>
  );
};

export default PlanHistoryScreen;
