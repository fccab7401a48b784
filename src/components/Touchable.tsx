import { Pressable, type PressableProps } from 'react-native';

export interface ControlState {
  isDisabled?: boolean;
  /** Blocks presses without dimming the control. */
  isPending?: boolean;
}

/** A labelled action that a header, notice or empty state draws as a button. */
export interface Action extends ControlState {
  label: string;
  onPress: () => void;
}

interface Props extends ControlState, Omit<PressableProps, 'disabled' | 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a button by default, with pressed, disabled and busy states. */
export function Touchable({
  isDisabled = false,
  isPending = false,
  onPress,
  className = '',
  ...pressableProps
}: Props) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      onPress={() => onPress()}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    />
  );
}
