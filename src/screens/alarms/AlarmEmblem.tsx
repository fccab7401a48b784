import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconName } from '@/components';

const PULSE_SCALE = 1.1;
const PULSE_DURATION_MS = 900;

interface Props {
  icon: IconName;
  size: number;
  isUrgent: boolean;
  isPulsing: boolean;
}

export function AlarmEmblem({ icon, size, isUrgent, isPulsing }: Props) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true)
        : withTiming(1),
    );
  }, [isPulsing, scale]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 items-center justify-center rounded-full bg-white/10">
          <View className="h-[79%] w-[79%] rounded-full bg-white/15" />
        </View>
      </Animated.View>
      <View
        className={`h-[58%] w-[58%] items-center justify-center rounded-full ${isUrgent ? 'bg-white' : 'bg-transparent'}`}
      >
        <Icon
          name={icon}
          size={Math.round(size * (isUrgent ? 0.3 : 0.4))}
          color={isUrgent ? 'alarm' : 'onGradient'}
        />
      </View>
    </View>
  );
}
