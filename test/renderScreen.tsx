import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@/api/resources/account';
import { AppProviders } from '@/AppProviders';
import { HomeProvider } from '@/navigation/HomeProvider';
import type { Services } from '@/services/types';
import { HOME_ID } from './fixtures';
import { flushUpdates } from './interactions';
import { createTestEnvironment, type EnvironmentOptions } from './testEnvironment';

const TestStack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

interface Options extends EnvironmentOptions {
  params?: object;
  /** `Stack.Screen` elements that the subject can navigate to. Other routes are only recorded. */
  screens?: ReactNode;
  /** False for a screen of the root stack. */
  isInHome?: boolean;
  services?: Partial<Services>;
}

function UserGate({ children }: PropsWithChildren) {
  return useCurrentUser().isFetched ? children : null;
}

/**
 * Renders one screen, tab or component, signed in and with its home loaded. Its route is named
 * `Subject`, and going back leads to `Previous`.
 */
export async function renderScreen<Props>(component: ComponentType<Props>, options: Options = {}) {
  const { params, screens, isInHome = true, snapshot } = options;
  const environment = createTestEnvironment(options);
  const container = createNavigationContainerRef<ParamListBase>();
  let unregisteredRoute: { name?: string; params?: object } | undefined;

  const stack = (
    <View testID="subject-stack">
      <TestStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <TestStack.Screen name="Previous">{() => null}</TestStack.Screen>
        <TestStack.Screen name="Subject" component={component as ComponentType} />
        {screens}
      </TestStack.Navigator>
    </View>
  );
  const routes = [{ name: 'Previous' }, { name: 'Subject', params }];

  await renderAsync(
    <AppProviders services={{ ...environment.services, ...options.services }}>
      <UserGate>
        <NavigationContainer
          ref={container}
          initialState={{ routes: [{ name: 'Root', state: { index: 1, routes } }] }}
          onUnhandledAction={({ payload }) => (unregisteredRoute = payload)}
        >
          <TestStack.Navigator screenOptions={SCREEN_OPTIONS}>
            <TestStack.Screen name="Root">
              {() =>
                isInHome ? (
                  <HomeProvider homeId={snapshot?.home.id ?? HOME_ID}>{stack}</HomeProvider>
                ) : (
                  stack
                )
              }
            </TestStack.Screen>
            <TestStack.Screen name="Home">{() => null}</TestStack.Screen>
            <TestStack.Screen name="HomeList">{() => null}</TestStack.Screen>
          </TestStack.Navigator>
        </NavigationContainer>
      </UserGate>
    </AppProviders>,
  );
  await flushUpdates();
  await screen.findByTestId('subject-stack');
  await flushUpdates();

  function getCurrentRoute() {
    const route = unregisteredRoute ?? container.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  return { ...environment, getCurrentRoute };
}
