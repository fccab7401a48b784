import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/theme/useColors';
import { createArcPath, DIAL_SIZE, DIAL_STROKE_WIDTH, getArcPoint } from './dialGeometry';

const STROKE = { fill: 'none', strokeWidth: DIAL_STROKE_WIDTH, strokeLinecap: 'round' } as const;

interface Props {
  /** Null draws only the track. */
  fraction: number | null;
  hasThumb: boolean;
}

export function DialArc({ fraction, hasThumb }: Props) {
  const colors = useColors();
  const gradientId = useId();
  const thumb = hasThumb && fraction !== null && getArcPoint(fraction);
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={DIAL_SIZE}>
          <Stop offset={0} stopColor={colors.chartBar} />
          <Stop offset={1} stopColor={colors.link} />
        </LinearGradient>
      </Defs>
      <Path d={createArcPath(1)} stroke={colors.input} {...STROKE} />
      {fraction !== null && (
        <Path d={createArcPath(fraction)} stroke={`url(#${gradientId})`} {...STROKE} />
      )}
      {thumb && (
        <Circle
          cx={thumb.x}
          cy={thumb.y}
          r={11}
          fill={colors.background}
          stroke={colors.link}
          strokeWidth={4}
        />
      )}
    </Svg>
  );
}
