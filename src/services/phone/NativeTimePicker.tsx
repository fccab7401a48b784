import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { TimePickerProps } from '../types';

export function NativeTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  // A fixed day, because today can lack an hour when the clocks change.
  const date = useMemo(() => new Date(`2000-01-01T${value}:00`), [value]);
  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      date={date}
      is24Hour
      // iOS takes its 24-hour format from the locale.
      locale="en_GB"
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(selectedDate) => onConfirm(format(selectedDate, 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
