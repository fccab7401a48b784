import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '@/api/session';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { ReplaceHubScreen } from '@/screens/homes/ReplaceHubScreen';
import { HomeDetailsScreen } from '@/screens/settings/HomeDetailsScreen';
import { HomeSettingsScreen } from '@/screens/settings/HomeSettingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { deviceScreens } from './areas/devices';
import { energyScreens } from './areas/energy';
import { peopleScreens } from './areas/people';
import { safetyScreens } from './areas/safety';
import { HomeProvider } from './HomeProvider';
import { wrapStackScreen } from './ScreenErrorBoundary';
import { Stack, STACK_SCREEN_OPTIONS, type ScreenProps } from './stack';

export function HomeNavigator({ route }: ScreenProps<'Home'>) {
  const { homeId } = route.params;
  const { storeLastHomeId } = useSession();

  useFocusEffect(useCallback(() => void storeLastHomeId(homeId), [storeLastHomeId, homeId]));

  return (
    <HomeProvider homeId={homeId}>
      <Stack.Navigator screenLayout={wrapStackScreen} screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
        <Stack.Screen name="HomeDetails" component={HomeDetailsScreen} />
        <Stack.Screen name="ReplaceHub" component={ReplaceHubScreen} />
        {safetyScreens}
        {deviceScreens}
        {energyScreens}
        {peopleScreens}
      </Stack.Navigator>
    </HomeProvider>
  );
}
