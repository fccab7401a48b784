import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Spinner } from '../Spinner';
import { Touchable, type ControlState } from '../Touchable';

const THUMB_TRAVEL = 20;

interface Props extends ControlState {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Unlike the platform's switch it moves only when `value` does, so it can await a device. */
export function Switch({ label, value, onChange, ...controlState }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center"
      {...controlState}
    >
      <View
        className={`h-[30px] w-[50px] flex-row items-center rounded-full border px-0.5 ${value ? 'border-primary bg-primary' : 'border-text-muted bg-input'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 items-center justify-center">
            {controlState.isPending ? (
              <Spinner color={value ? 'onPrimary' : 'primary'} />
            ) : (
              <View
                className={`rounded-full ${value ? 'h-6 w-6 bg-on-primary' : 'h-5 w-5 bg-text-muted'}`}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </Touchable>
  );
}
