import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AlarmPresenter } from '@/screens/alarms/AlarmPresenter';
import { usePushNotifications } from '@/services/usePushNotifications';
import { useServices } from '@/services/useServices';
import { useColors } from '@/theme/useColors';
import { managerScreens } from './areas/people';
import { HomeNavigator } from './HomeNavigator';
import type { InitialRoute } from './initialRoute';
import { PendingScreen } from './PendingScreen';
import { Stack } from './stack';
import { useHomeNavigation } from './useHomeNavigation';

function NotificationRouter() {
  const { notifications } = useServices();
  const { openTarget } = useHomeNavigation();
  useEffect(() => notifications.onTap(openTarget), [notifications, openTarget]);
  return null;
}

interface Props {
  initialRoute: InitialRoute;
}

export function RootNavigator({ initialRoute }: Props) {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const [isReady, setIsReady] = useState(false);
  usePushNotifications();

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes: [initialRoute] }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="HomeList" component={PendingScreen} />
        <Stack.Screen name="Home" component={HomeNavigator} />
        {managerScreens}
      </Stack.Navigator>
      {isReady && (
        <>
          <NotificationRouter />
          <AlarmPresenter />
        </>
      )}
    </NavigationContainer>
  );
}
