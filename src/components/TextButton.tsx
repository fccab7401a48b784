import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  color?: ColorName;
  isLarge?: boolean;
  className?: string;
}

export function TextButton({
  label,
  color = 'link',
  isLarge,
  className = '',
  ...controlProps
}: Props) {
  return (
    <Touchable
      aria-label={label}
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
