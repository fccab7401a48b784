import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS, type GradientTone } from '@/theme/colors';

interface Props extends ViewProps {
  tone: GradientTone;
}

export function Gradient({ tone, className = '', children, ...viewProps }: Props) {
  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient
        colors={GRADIENTS[tone]}
        locations={[0, 0.62, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
