import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** The height of each placeholder card. */
  heights?: number[];
}

export function Skeleton({ heights = [76, 76, 76] }: Props) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-input" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
