import { Screen } from '@/components';

export function SafetyTab() {
  return <Screen isRefreshable />;
}
