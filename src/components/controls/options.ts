import type { IconName } from '../Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** Shown in option sheets only, as is `icon`. */
  description?: string;
  icon?: IconName;
}

export interface SelectionProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}
