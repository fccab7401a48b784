import { Screen } from '@/components';

export function DevicesTab() {
  return <Screen isRefreshable />;
}
