import { Screen } from '@/components';

export function ClimateTab() {
  return <Screen isRefreshable />;
}
