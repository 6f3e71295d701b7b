import { ErrorState, OfflineBanner, Screen, ScrollBody, Skeleton } from '../../components/ui';
import { useOverview } from '../../hooks/useWorkOrders';
import { CountsHero } from './components/CountsHero';
import { Greeting } from './components/Greeting';
import { LatestAlerts } from './components/LatestAlerts';
import { NextDue } from './components/NextDue';
import { OverviewHeader } from './components/OverviewHeader';
import { SectionBones } from './components/SectionBones';
import { SetupCard } from './components/SetupCard';

export function OverviewScreen() {
  const { data, error, isLoading, savedAt, refresh } = useOverview();
  return (
    <Screen>
      <OverviewHeader />
      <OfflineBanner savedAt={savedAt} />
      <ScrollBody onRefresh={refresh}>
        <Greeting />
        <CountsHero counts={data?.counts} />
        {error && <ErrorState error={error} onRetry={refresh} />}
        {isLoading && (
          <Skeleton count={2}>
            <SectionBones />
          </Skeleton>
        )}
        {data && (
          <>
            <SetupCard next={data.nextSetupStep} />
            {(data.hasOrders || data.alerts.length > 0) && <LatestAlerts alerts={data.alerts} />}
            <NextDue orders={data.nextDue} hasOrders={data.hasOrders} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
