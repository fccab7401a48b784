import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Touchable } from '../Touchable';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({ onPress, accessibilityLabel, className = '', children }: Props) {
  const cardProps = {
    'aria-label': accessibilityLabel,
    className: `gap-3 rounded-card border border-border bg-card px-4 py-3.5 ${className}`,
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...cardProps} /> : <View {...cardProps} />;
}
