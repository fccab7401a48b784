import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '@/api/session';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { deviceScreens } from './areas/devices';
import { energyScreens } from './areas/energy';
import { peopleScreens } from './areas/people';
import { safetyScreens } from './areas/safety';
import { HomeProvider } from './HomeProvider';
import { Stack, type ScreenProps } from './stack';

export function HomeNavigator({ route }: ScreenProps<'Home'>) {
  const { homeId } = route.params;
  const { storeLastHomeId } = useSession();

  useFocusEffect(useCallback(() => void storeLastHomeId(homeId), [storeLastHomeId, homeId]));

  return (
    <HomeProvider homeId={homeId}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        {safetyScreens}
        {deviceScreens}
        {energyScreens}
        {peopleScreens}
      </Stack.Navigator>
    </HomeProvider>
  );
}
