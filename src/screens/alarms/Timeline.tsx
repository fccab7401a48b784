import { View } from 'react-native';
import { AppText, Icon } from '@/components';
import { AlarmPanel } from './AlarmLayout';

const STATUS_ICONS = {
  done: 'checkmark-circle',
  pending: 'ellipse-outline',
  unknown: 'help-circle-outline',
  warning: 'warning',
  critical: 'warning',
} as const;

export interface TimelineEntry {
  /** `critical` requires an action from the user and is highlighted. */
  status: keyof typeof STATUS_ICONS;
  text: string;
  detail?: string;
  timeText?: string;
}

function TimelineRow({ status, text, detail, timeText }: TimelineEntry) {
  const isCritical = status === 'critical';
  const color = isCritical ? 'alarm' : 'onGradient';
  return (
    <View
      accessible
      className={`flex-row gap-3 ${isCritical ? '-mx-2 rounded-field bg-white p-2' : ''}`}
    >
      <Icon name={STATUS_ICONS[status]} size={21} color={color} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <AppText variant="label" color={color} className="flex-1">
            {text}
          </AppText>
          <AppText variant="secondary" color={color} className="max-w-[40%] pt-px text-right">
            {timeText}
          </AppText>
        </View>
        {!!detail && (
          <AppText variant="secondary" color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  return (
    <AlarmPanel>
      {entries.map((entry, index) => (
        <TimelineRow key={`${index}:${entry.status}`} {...entry} />
      ))}
    </AlarmPanel>
  );
}
