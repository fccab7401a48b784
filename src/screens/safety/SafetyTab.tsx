import { Screen } from '@/components';
import { useChecks } from '../protection/useChecks';
import { AwayCard } from './AwayCard';
import { HazardCard } from './HazardCard';
import { SafetyNotices } from './SafetyNotices';
import { SafetyOverview } from './SafetyOverview';
import { SecurityCards } from './SecurityCards';
import { Shortcuts } from './Shortcuts';

export function SafetyTab() {
  const { gaps } = useChecks();
  return (
    <Screen isRefreshable>
      <SafetyOverview gapCount={gaps.length} />
      <SafetyNotices gaps={gaps} />
      <HazardCard />
      <SecurityCards />
      <Shortcuts />
      <AwayCard />
    </Screen>
  );
}
