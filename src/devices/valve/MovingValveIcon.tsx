import { useEffect, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { IconTile } from '@/components';

const ROTATION_DURATION_MS = 1600;

export function MovingValveIcon({ size }: Pick<ComponentProps<typeof IconTile>, 'size'>) {
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    degrees.set(
      withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [degrees]);

  return (
    <View>
      <IconTile icon="water" size={size} />
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <View className="flex-1 items-center rounded-full border-2 border-chart-bar">
          <View className="-mt-[5px] h-2 w-2 rounded-full bg-primary" />
        </View>
      </Animated.View>
    </View>
  );
}
