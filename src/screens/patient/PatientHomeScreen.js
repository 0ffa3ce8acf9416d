import { getAgenda } from '../../../functions/domain/program/agenda';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time';
import { useHome, useOfflinePlanPhotos } from '../../api/services/Home.Service';
import AccountNotices from '../../components/account/AccountNotices';
import InsightCard from '../../components/checkIn/InsightCard';
import GreetingHeader from '../../components/home/GreetingHeader';
import ShortcutTiles from '../../components/home/ShortcutTiles';
import TodayCard from '../../components/home/TodayCard';
import TodayTasks from '../../components/home/TodayTasks';
import RefusedLogNotices from '../../components/log/RefusedLogNotices';
import NoPlanState from '../../components/program/NoPlanState';
import PlanNotices from '../../components/program/PlanNotices';
import { QueryState, Screen } from '../../components/ui';
import NextVisitCard from '../../components/visit/NextVisitCard';
import { useNow } from '../../hooks/useNow';

const PatientHomeScreen = () => {
  const home = useHome();
  const now = useNow(MINUTE_MS);
  useOfflinePlanPhotos(home.data?.plans);

  const renderHome = ({ plans, nextVisit, latestCheckIn, unreadCount }) => {
    const agenda = getAgenda(home.data, home.today);
    // Join must not be below the fold when the visit is about to start.
    const isVisitFirst = Boolean(nextVisit) && nextVisit.startAt - now < HOUR_MS;
    return (
      <>
        {isVisitFirst && <NextVisitCard key="visit" visit={nextVisit} />}
        {plans.length > 0 ? <TodayCard agenda={agenda} /> : <NoPlanState />}
        <TodayTasks agenda={agenda} />
        <PlanNotices plans={plans} today={home.today} />
        {!isVisitFirst && <NextVisitCard key="visit" visit={nextVisit} />}
        <ShortcutTiles unreadCount={unreadCount} />
        {latestCheckIn && <InsightCard checkIn={latestCheckIn} />}
      </>
    );
  };

  return (
    <Screen header={<GreetingHeader />} onRefresh={home.refetch}>
      <RefusedLogNotices />
      <AccountNotices />
      <QueryState query={home}>{renderHome}</QueryState>
    </Screen>
  );
};

export default PatientHomeScreen;
