import { useState } from 'react';
import { View } from 'react-native';
import { OptionSheet, PickerButton } from '@/components';
import type { SettingControl } from './useSettingsEditor';

interface Props extends SettingControl<number> {
  label: string;
  range: { min: number; max: number };
  formatValue: (value: number) => string;
}

/** Picks the weekday or the hour of the valve test. */
export function SchedulePicker({
  label,
  range,
  formatValue,
  value,
  onChange,
  ...controlState
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const options = Array.from({ length: range.max - range.min + 1 }, (_, index) => ({
    value: range.min + index,
    label: formatValue(range.min + index),
  }));
  return (
    <View className="grow basis-[150px]">
      <PickerButton
        {...controlState}
        label={label}
        valueText={formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
