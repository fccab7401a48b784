/** A sensor takes no commands, so its panel shows what its reports are used for. */
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetMotionArmed } from '@/api/resources/protection';
import { useCanControl, useHomeSnapshot } from '@/api/snapshot';
import { CardList, CardRow, showErrorToast, SwitchRow } from '@/components';
import type { Translations } from '@/i18n/en';
import { useAppNavigation } from '@/navigation/stack';

interface PurposeCardProps extends Pick<
  ComponentProps<typeof CardRow>,
  'icon' | 'tone' | 'onPress'
> {
  purpose: keyof Translations['devices']['purposes'];
}

function PurposeCard({ purpose, ...rowProps }: PurposeCardProps) {
  const { t } = useTranslation();
  return (
    <CardList>
      <CardRow
        title={t(`devices.purposes.${purpose}.title`)}
        subtitle={t(`devices.purposes.${purpose}.hint`)}
        {...rowProps}
      />
    </CardList>
  );
}

export function LeakSensorPanel() {
  const hasValve = useHomeSnapshot(({ devices }) => devices.some(({ type }) => type === 'valve'));
  if (hasValve) return <PurposeCard purpose="shutoff" icon="water" />;
  return <PurposeCard purpose="noShutoff" icon="warning" tone="warning" />;
}

export function MeterPanel() {
  const navigation = useAppNavigation();
  const openEnergyTab = () => navigation.popTo('Dashboard', { screen: 'Energy' });
  return <PurposeCard purpose="energy" icon="bar-chart" onPress={openEnergyTab} />;
}

export function AirSensorPanel() {
  const navigation = useAppNavigation();
  const openClimateTab = () => navigation.popTo('Dashboard', { screen: 'Climate' });
  return <PurposeCard purpose="climate" icon="analytics" onPress={openClimateTab} />;
}

export function IoModulePanel() {
  const navigation = useAppNavigation();
  const openBuildingLink = () => navigation.navigate('BuildingLink');
  return <PurposeCard purpose="buildingLink" icon="git-network" onPress={openBuildingLink} />;
}

export function MotionSensorPanel() {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const isMotionArmed = useHomeSnapshot(({ status }) => status.isMotionArmed);
  const setMotionArmed = useSetMotionArmed();
  return (
    <CardList>
      <SwitchRow
        icon="notifications"
        title={t('devices.controls.motionAlarm')}
        subtitle={t('devices.controls.motionAlarmHint')}
        value={isMotionArmed}
        isPending={setMotionArmed.isPending}
        isDisabled={!canControl}
        onChange={(isArmed) => setMotionArmed.mutate({ isArmed }, { onError: showErrorToast })}
      />
    </CardList>
  );
}
