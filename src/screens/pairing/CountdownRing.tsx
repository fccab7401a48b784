import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components';
import { useColors } from '@/theme/useColors';

const SIZE = 112;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 51, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  remainingMs: number;
  durationMs: number;
}

export function CountdownRing({ remainingMs, durationMs }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = Math.ceil(remainingMs / 1000);
  const elapsedLength = CIRCUMFERENCE * (1 - remainingMs / durationMs);
  const dashOffset = useSharedValue(elapsedLength);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(withTiming(elapsedLength, { duration: 1000, easing: Easing.linear }));
  }, [dashOffset, elapsedLength]);

  return (
    <View accessible role="timer" aria-label={t('pairing.secondsLeft', { count: seconds })}>
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.tint} />
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="banner" weight="bold">{`${seconds} s`}</AppText>
      </View>
    </View>
  );
}
