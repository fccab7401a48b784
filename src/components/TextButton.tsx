import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  color?: ColorName;
  isLarge?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  color = 'link',
  isLarge,
  accessibilityLabel = label,
  className = '',
  ...controlProps
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className={`min-h-11 min-w-11 items-center justify-center ${className}`}
      {...controlProps}
    >
      {controlProps.isPending ? (
        <Spinner color={color} />
      ) : (
        <AppText variant={isLarge ? 'section' : 'label'} color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
