import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceOfType } from '@/api/snapshot';
import { CardList } from '@/components';
import { FanLevelControl } from '../controls/FanLevelControl';
import { summarizeVentilation } from '../summaries';
import { CommandSwitchRow } from './CommandSwitchRow';
import { useValueCommand } from './useValueCommand';

interface Props {
  device: DeviceOfType<'ventilation'>;
  /** Heads the card, with the state below it, on a screen that shows neither. */
  title?: string;
}

export function VentilationPanel({ device, title }: Props) {
  const { t } = useTranslation();
  const levelCommand = useValueCommand(device.id, 'setLevel');
  const { state, capabilities } = device;
  return (
    <CardList>
      <View className="pb-3.5">
        <CommandSwitchRow
          deviceId={device.id}
          command="setAutoMode"
          value={state.auto}
          icon={title ? 'aperture' : 'sync'}
          title={title ?? t('devices.state.automatic')}
          subtitle={title ? summarizeVentilation(state).text : t('devices.controls.autoModeHint')}
        />
        <FanLevelControl value={state.level} hasLevels={capabilities.hasLevels} {...levelCommand} />
      </View>
    </CardList>
  );
}
