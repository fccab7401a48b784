import { BottomSheet } from '@/components/modals/BottomSheet';
import type { TimePickerProps } from '@/services/types';
import { PromptForm } from './PromptForm';

export function FakeTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  return (
    <BottomSheet title="Time picker" onClose={onCancel}>
      <PromptForm
        label="HH:mm"
        hint="A 24-hour time, such as 07:00."
        pattern={/^([01]\d|2[0-3]):[0-5]\d$/}
        defaultValue={value}
        onSubmit={onConfirm}
      />
    </BottomSheet>
  );
}
