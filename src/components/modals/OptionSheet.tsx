import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CardList } from '../cards/CardList';
import { CardRow } from '../cards/CardRow';
import type { Option, OptionValue } from '../controls/options';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BottomSheet } from './BottomSheet';

interface Props<Value extends OptionValue> extends PropsWithChildren {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice picker. `children` follow the options. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: Props<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        <CardList>
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectOption(option)}
            >
              <CardRow
                icon={option.icon}
                isIconFilled={option.value === value}
                title={option.label}
                subtitle={option.description}
                trailing={option.value === value && <Icon name="checkmark-circle" size={24} />}
              />
            </Touchable>
          ))}
        </CardList>
      </View>
      {children}
    </BottomSheet>
  );
}
