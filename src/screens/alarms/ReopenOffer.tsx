import { useTranslation } from 'react-i18next';
import { useDevicesOfType, useHomeSnapshot } from '@/api/snapshot';
import { AppText } from '@/components';
import { ValveButton } from '@/devices/valve/ValveButton';
import { AlarmPanel } from './AlarmLayout';

/** Resolving a leak never reopens a valve, so each closed one is offered as the next step. */
export function ReopenOffer() {
  const { t } = useTranslation();
  const valves = useDevicesOfType('valve');
  const hasOpenLeak = useHomeSnapshot(({ openAlarms }) =>
    openAlarms.some(({ type }) => type === 'leak'),
  );
  if (hasOpenLeak) return null;
  return valves
    .filter(({ state }) => state.position === 'closed' || state.position === 'moving')
    .map((valve) => (
      <AlarmPanel key={valve.id}>
        {valves.length > 1 && (
          <AppText variant="label" color="onGradient">
            {valve.name}
          </AppText>
        )}
        <AppText color="onGradient">
          {t(
            valve.state.position === 'moving' ? 'safety.valve.moving' : 'alarms.resolve.waterIsOff',
          )}
        </AppText>
        <ValveButton valve={valve} command="openValve" variant="alarmOutline" />
      </AlarmPanel>
    ));
}
