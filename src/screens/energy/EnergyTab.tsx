import { useEnergyPlan, usePowerLimit } from '@/api/resources/energy';
import { QueryView, Screen } from '@/components';
import { HubNotice } from '@/devices/HubNotice';

import { MissingPricesNotice } from './MissingPricesNotice';
import { ConsumptionCard } from './overview/ConsumptionCard';
import { EnergyBanner } from './overview/EnergyBanner';
import { useHasMeter, useTodayPrices } from './overview/metering';
import { NextRunCard } from './overview/NextRunCard';
import { NoMeterSection } from './overview/NoMeterSection';
import { PowerSection } from './overview/PowerSection';
import { PriceCard } from './overview/PriceCard';
import { TariffCard } from './TariffCard';

export function EnergyTab() {
  const hasMeter = useHasMeter();
  const planQuery = useEnergyPlan();
  const powerLimitQuery = usePowerLimit();
  const queries = [planQuery, powerLimitQuery, useTodayPrices()];

  // One error replaces the identical errors that each card would show.
  if (queries.every(({ isLoadingError }) => isLoadingError)) {
    const refetchQueries = () => queries.map((query) => query.refetch());
    return (
      <Screen isRefreshable>
        <QueryView query={{ ...planQuery, refetch: refetchQueries }}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <Screen isRefreshable>
      <HubNotice />
      <EnergyBanner />
      <MissingPricesNotice />
      <PriceCard />
      <QueryView query={planQuery} skeletonHeights={[74]} isCompact>
        {(plan) => <NextRunCard plan={plan} />}
      </QueryView>
      {hasMeter ? (
        <>
          <ConsumptionCard />
          <QueryView query={powerLimitQuery} skeletonHeights={[130]} isCompact>
            {(powerLimit) => <PowerSection powerLimit={powerLimit} />}
          </QueryView>
        </>
      ) : (
        <NoMeterSection />
      )}
      <TariffCard basis={planQuery.data?.basis} />
    </Screen>
  );
}
