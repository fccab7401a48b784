import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

const WEIGHT_CLASSES = {
  regular: 'font-poppins',
  medium: 'font-poppins-medium',
  semibold: 'font-poppins-semibold',
  bold: 'font-poppins-bold',
};

const VARIANTS = {
  hero: { sizeClass: 'text-[52px] leading-[66px]', weight: 'bold', color: 'text', maxScale: 1.1 },
  display: {
    sizeClass: 'text-[35px] leading-[46px]',
    weight: 'bold',
    color: 'text',
    maxScale: 1.3,
  },
  banner: {
    sizeClass: 'text-[24px] leading-[32px]',
    weight: 'semibold',
    color: 'text',
    maxScale: 1.4,
  },
  title: {
    sizeClass: 'text-[19px] leading-[26px]',
    weight: 'semibold',
    color: 'text',
    maxScale: 1.6,
  },
  section: {
    sizeClass: 'text-[17px] leading-[24px]',
    weight: 'semibold',
    color: 'text',
    maxScale: 2,
  },
  label: {
    sizeClass: 'text-[15px] leading-[21px]',
    weight: 'semibold',
    color: 'text',
    maxScale: 2,
  },
  body: { sizeClass: 'text-[15px] leading-[22px]', weight: 'regular', color: 'text', maxScale: 2 },
  secondary: {
    sizeClass: 'text-[13px] leading-[19px]',
    weight: 'regular',
    color: 'textMuted',
    maxScale: 2,
  },
  caption: {
    sizeClass: 'text-[12px] leading-[17px]',
    weight: 'regular',
    color: 'textMuted',
    maxScale: 2,
  },
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
}

/** Size, weight and colour are props; `className` is for layout and alignment. */
export function AppText({
  variant = 'body',
  weight,
  color,
  className = '',
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={defaults.maxScale}
      className={`${defaults.sizeClass} ${WEIGHT_CLASSES[weight ?? defaults.weight]} ${className}`}
      style={[{ color: colors[color ?? defaults.color] }, style]}
      {...textProps}
    />
  );
}
