import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useServices } from '@/services/useServices';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './TextField';

/** The field's value is `HH:mm`. */
export function TimeField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...buttonProps
}: FieldProps<Values, Name>) {
  const { TimePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules });
  // The picker is a native modal, which would stay above an alarm screen.
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: string) {
    setIsOpen(false);
    field.onChange(time);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="time-outline"
        valueText={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && (
        <TimePicker value={field.value} onConfirm={confirmTime} onCancel={() => setIsOpen(false)} />
      )}
    </>
  );
}
