import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEVICE_TYPES } from '@/api/constants';
import type { DeviceType } from '@/api/schema';
import { AppText, TileButton } from '@/components';
import {
  DEVICE_GROUPS,
  getDeviceIcon,
  getDeviceTypeLabel,
  getPresentation,
} from '@/devices/deviceTypes';

interface Props {
  value: DeviceType | undefined;
  onChange: (type: DeviceType) => void;
  isDisabled: boolean;
}

/** With a type selected it shows only that type's group, which leaves room for the countdown. */
export function TypePicker({ value, onChange, isDisabled }: Props) {
  const { t } = useTranslation();
  const groups = value ? [getPresentation(value).group] : DEVICE_GROUPS;
  return groups.map((group) => (
    <View key={group} className="gap-3">
      <AppText variant="secondary" weight="semibold" role="heading">
        {t(`pairing.groups.${group}`)}
      </AppText>
      <View className="-mx-4 flex-row flex-wrap gap-y-3">
        {DEVICE_TYPES.filter((type) => getPresentation(type).group === group).map((type) => (
          <TileButton
            key={type}
            icon={getDeviceIcon(type)}
            label={getDeviceTypeLabel(type)}
            isSelected={type === value}
            isDisabled={isDisabled}
            onPress={() => onChange(type)}
            className="w-1/4 px-px"
          />
        ))}
      </View>
    </View>
  ));
}
