import { ScrollView, View } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { OptionValue, SelectionProps } from './options';

interface Props<Value extends OptionValue> extends SelectionProps<Value> {
  /** Scrolls in one line across the page margins instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  isScrollable,
}: Props<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${isScrollable ? 'px-5' : 'flex-wrap'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            className="max-w-full py-1"
          >
            <View
              className={`min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5 ${isSelected ? 'border-primary bg-primary' : 'border-border'}`}
            >
              <AppText
                variant="secondary"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
