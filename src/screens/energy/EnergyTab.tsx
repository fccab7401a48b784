import { Screen } from '@/components';

export function EnergyTab() {
  return <Screen isRefreshable />;
}
