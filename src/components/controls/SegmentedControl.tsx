import { View } from 'react-native';
import { AppText } from '../AppText';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import type { OptionValue, SelectionProps } from './options';

interface Props<Value extends OptionValue> extends SelectionProps<Value> {
  /** The option that has been requested and is not yet confirmed. */
  pendingValue?: Value;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  pendingValue,
  onChange,
  isDisabled,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-input px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const isPending = option.value === pendingValue;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            isPending={isPending}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1"
          >
            <View
              className={`min-h-9 grow items-center justify-center rounded-full px-1 ${isSelected ? 'bg-primary' : 'bg-input'}`}
            >
              {isPending ? (
                <Spinner color={color} />
              ) : (
                <AppText
                  variant="secondary"
                  weight="semibold"
                  color={color}
                  maxFontSizeMultiplier={1.4}
                  className="text-center"
                >
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
