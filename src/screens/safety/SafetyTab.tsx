import { Screen } from '@/components';
import { useChecks } from '../protection/useChecks';
import { AwayCard } from './AwayCard';
import { HazardCard } from './HazardCard';
import { GapNotices, SetupNotice, WaterCheckNotice } from './SafetyNotices';
import { SafetyOverview } from './SafetyOverview';
import { SecurityCards } from './SecurityCards';
import { Shortcuts } from './Shortcuts';

export function SafetyTab() {
  const { gaps } = useChecks();
  return (
    <Screen isRefreshable>
      <SafetyOverview gapCount={gaps.length} />
      <WaterCheckNotice />
      <SetupNotice />
      <GapNotices gaps={gaps} codes={['notificationsAllowed']} />
      <HazardCard />
      <GapNotices gaps={gaps} codes={['valveVerified', 'reachableWhenAppClosed']} />
      <SecurityCards />
      <Shortcuts />
      <AwayCard />
    </Screen>
  );
}
