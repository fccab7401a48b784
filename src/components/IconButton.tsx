import type { ColorName } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

const SURFACE_CLASSES = { plain: '', tinted: 'bg-tint', filled: 'bg-primary' };

interface Props extends Action {
  icon: IconName;
  variant?: keyof typeof SURFACE_CLASSES;
  color?: ColorName;
  isLarge?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'primary',
  isLarge,
  className = '',
  ...controlProps
}: Props) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${isLarge ? 'h-[60px] w-[60px]' : 'h-11 w-11'} ${SURFACE_CLASSES[variant]} ${className}`}
      {...controlProps}
    >
      {controlProps.isPending ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={isLarge ? 30 : 24} color={color} />
      )}
    </Touchable>
  );
}
