import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/services/useServices';
import { AnnouncedText } from '../AnnouncedText';
import { IconButton } from '../IconButton';

interface Props {
  /** Completes the buttons' labels: "Increase {label}". */
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  onChange,
  isDisabled,
}: Props) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();

  function changeValue(delta: number) {
    // Rounding removes the floating-point error of fractional steps.
    const nextValue = Number((value + delta).toFixed(6));
    playHaptic('selection');
    onChange(Math.min(range.max, Math.max(range.min, nextValue)));
  }

  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= range.min}
        onPress={() => changeValue(-step)}
      />
      <AnnouncedText variant="title" className="min-w-14 shrink text-center">
        {formatValue(value)}
      </AnnouncedText>
      <IconButton
        icon="add"
        variant="filled"
        label={t('common.increase', { label })}
        isDisabled={isDisabled || value >= range.max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}
