import { View } from 'react-native';
import { capitalizeText } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  /** ISO weekdays: 1 is Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  isDisabled?: boolean;
}

export function WeekdayPicker({ value, onChange, isDisabled }: Props) {
  const { formatWeekday } = useFormatters();

  function toggleWeekday(toggledWeekday: number) {
    onChange(
      ISO_WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday),
      ),
    );
  }

  return (
    <View className="-mx-0.5 flex-row">
      {ISO_WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => toggleWeekday(weekday)}
            className="min-h-11 flex-1 items-center justify-center px-0.5"
          >
            <View
              className={`aspect-square w-full max-w-12 items-center justify-center rounded-full border ${isSelected ? 'border-primary bg-primary' : 'border-border'}`}
            >
              <AppText
                variant="caption"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {capitalizeText(formatWeekday(weekday, 'short'))}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
