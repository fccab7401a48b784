import { useTranslation } from 'react-i18next';

import { useCanControl, useIsAdmin } from '@/api/snapshot';
import { Button, Card, CardRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

import { ConsumptionCard } from './ConsumptionCard';
import { hasReadings, usePeriodConsumption } from './metering';
import { TODAY } from './periods';

/** Offers to pair a meter reader. The readings of a removed one stay available. */
export function NoMeterSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const canControl = useCanControl();
  const today = usePeriodConsumption(TODAY).data;
  return (
    <>
      <Card>
        <CardRow
          icon="speedometer"
          title={t('energy.noMeter.title')}
          subtitle={t(`energy.noMeter.${isAdmin ? 'adminHint' : 'memberHint'}`)}
          isFlush
        />
        {isAdmin && (
          <Button
            label={t('energy.noMeter.pair')}
            variant="outline"
            isDisabled={!canControl}
            onPress={() => navigation.navigate('PairDevice', { type: 'meterReader' })}
          />
        )}
      </Card>
      {today && (today.hasEarlierReadings || hasReadings(today)) && <ConsumptionCard />}
    </>
  );
}
