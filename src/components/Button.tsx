import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'border-primary bg-primary', color: 'onPrimary' },
  outline: { surfaceClass: 'border-primary', color: 'link' },
  danger: { surfaceClass: 'border-danger', color: 'danger' },
  alarm: { surfaceClass: 'border-white bg-white', color: 'alarm' },
  white: { surfaceClass: 'border-white bg-white', color: 'onWhite' },
  alarmOutline: { surfaceClass: 'border-white', color: 'onGradient' },
} as const;

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLarge?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLarge,
  accessibilityLabel = label,
  className = '',
  ...controlProps
}: Props) {
  const { surfaceClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className={`flex-row items-center justify-center rounded-full border px-4 py-2 ${isLarge ? 'min-h-14' : 'min-h-12'} ${surfaceClass} ${className}`}
      {...controlProps}
    >
      {/* The spinner covers the hidden label, so a pending button keeps its size. */}
      <View
        className={`shrink flex-row items-center gap-2 ${controlProps.isPending ? 'opacity-0' : 'opacity-100'}`}
      >
        {icon && <Icon name={icon} size={19} color={color} />}
        <AppText
          variant={isLarge ? 'section' : 'label'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </View>
      {controlProps.isPending && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}
