import { useTranslation } from 'react-i18next';

import { useEnergyPlan, useEnergyRules, usePowerLimit } from '@/api/resources/energy';
import type { EnergyRule } from '@/api/schema';
import { useHub, useIsAdmin, useIsHomeLive } from '@/api/snapshot';
import { AdminOnlyNotice, Notice, QueryView, Screen, SectionHeader } from '@/components';
import { HubNotice } from '@/devices/HubNotice';

import { useItemsWithDevice } from '../loads';
import { MissingPricesNotice } from '../MissingPricesNotice';
import { TariffCard } from '../TariffCard';
import { LimitSettings } from './LimitSettings';
import { OrderSuggestion } from './OrderSuggestion';
import { PlanCard } from './PlanCard';
import { RuleList } from './RuleList';

function PlanDeliveryNotice() {
  const { t } = useTranslation();
  const isLive = useIsHomeLive();
  const isHubOffline = useHub()?.online === false;
  if (!isLive || !isHubOffline) return <HubNotice />;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('devices.hub.offline.title')}
      message={t('energy.rules.hubOffline')}
    />
  );
}

function RuleSections({ items }: { items: EnergyRule[] }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const rules = useItemsWithDevice(items);
  const planQuery = useEnergyPlan();
  const powerLimitQuery = usePowerLimit();
  return (
    <>
      {rules.length > 0 && (
        <QueryView query={planQuery} skeletonHeights={[240]} isCompact>
          {(plan) => (
            <>
              <PlanCard plan={plan} />
              <OrderSuggestion plan={plan} />
            </>
          )}
        </QueryView>
      )}
      <RuleList rules={rules} />
      <SectionHeader title={t('energy.limit.title')} />
      <QueryView query={powerLimitQuery} skeletonHeights={[74]} isCompact>
        {({ maxKw }) => <LimitSettings maxKw={maxKw} rules={rules} />}
      </QueryView>
      <SectionHeader title={t('energy.prices.title')} />
      <TariffCard basis={planQuery.data?.basis} />
      {!isAdmin && <AdminOnlyNotice message={t('energy.rules.adminOnly')} />}
    </>
  );
}

export function EnergyRulesScreen() {
  const { t } = useTranslation();
  const query = useEnergyRules();
  return (
    <Screen title={t('energy.rules.title')} isRefreshable>
      <PlanDeliveryNotice />
      <MissingPricesNotice />
      <QueryView query={query} skeletonHeights={[240, 150, 74]}>
        {({ items }) => <RuleSections items={items} />}
      </QueryView>
    </Screen>
  );
}
