import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AlarmPresenter } from '@/screens/alarms/AlarmPresenter';
import { AddHubScreen } from '@/screens/homes/AddHubScreen';
import { HomeListScreen } from '@/screens/homes/HomeListScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { AccountSettingsScreen } from '@/screens/settings/SettingsScreen';
import { usePushNotifications } from '@/services/usePushNotifications';
import { useServices } from '@/services/useServices';
import { managerScreens } from './areas/people';
import { HomeNavigator } from './HomeNavigator';
import { wrapStackScreen } from './ScreenErrorBoundary';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { useHomeNavigation } from './useHomeNavigation';
import { useNavigationTheme } from './useNavigationTheme';

function NotificationRouter() {
  const { notifications } = useServices();
  const { openTarget } = useHomeNavigation();
  useEffect(() => notifications.onTap(openTarget), [notifications, openTarget]);
  return null;
}

interface Props {
  initialRoutes: InitialState['routes'];
}

export function RootNavigator({ initialRoutes }: Props) {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  usePushNotifications();

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes: initialRoutes }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenLayout={wrapStackScreen} screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="HomeList" component={HomeListScreen} />
        <Stack.Screen name="Home" component={HomeNavigator} />
        <Stack.Screen name="AddHub" component={AddHubScreen} />
        <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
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
