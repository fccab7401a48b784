import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SessionRouter } from '@/navigation/SessionRouter';
import type { Services } from '@/services/types';
import { FONTS } from '@/theme/fonts';
import { AppProviders } from './AppProviders';

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      {(areFontsLoaded || fontError !== null) && (
        <View className="flex-1 bg-background" onLayout={hideSplashScreen}>
          <SessionRouter />
        </View>
      )}
    </AppProviders>
  );
}
