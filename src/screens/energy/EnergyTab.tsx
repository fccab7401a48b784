import { useEnergyPlan, usePowerLimit } from '@/api/resources/energy';
import { QueryView, Screen } from '@/components';
import { HubNotice } from '@/devices/HubNotice';

import { MissingPricesNotice } from './MissingPricesNotice';
import { ConsumptionCard } from './overview/ConsumptionCard';
import { EnergyBanner } from './overview/EnergyBanner';
import { useHasMeter } from './overview/metering';
import { NextRunCard } from './overview/NextRunCard';
import { NoMeterSection } from './overview/NoMeterSection';
import { PowerSection } from './overview/PowerSection';
import { PriceCard } from './overview/PriceCard';

export function EnergyTab() {
  const hasMeter = useHasMeter();
  const planQuery = useEnergyPlan();
  const powerLimitQuery = usePowerLimit();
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
    </Screen>
  );
}
