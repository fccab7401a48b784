import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { PushTarget } from '@/api/schema';
import { settleConfirmation } from '@/components/modals/confirmation';
import type { HomeParamList } from './stack';

type Container = NavigationContainerRef<ParamListBase>;
type HomeTarget = Extract<PushTarget, { homeId: string }>;

function getHomeScreen(target: HomeTarget) {
  switch (target.kind) {
    case 'alarm':
      return { screen: 'Alarm', params: { alarmId: target.alarmId } } as const;
    case 'buildingAlarm':
      return { screen: 'BuildingAlarm' } as const;
    case 'device':
      return { screen: 'DeviceDetail', params: { deviceId: target.deviceId } } as const;
    case 'home':
      return { screen: 'Dashboard', params: { screen: 'Safety' }, pop: true } as const;
  }
}

function isHomeFocused(container: Container, homeId: string): boolean {
  const params = container.getRootState()?.routes.at(-1)?.params;
  return params !== undefined && 'homeId' in params && params.homeId === homeId;
}

function createTargetAction(container: Container, target: PushTarget) {
  if (target.kind === 'homeList') return CommonActions.navigate('HomeList');
  if (target.kind === 'association') {
    return CommonActions.navigate('ManagedAssociation', { associationId: target.associationId });
  }
  // `initial: false` keeps the dashboard below the target screen.
  const screen: NavigatorScreenParams<HomeParamList> = { ...getHomeScreen(target), initial: false };
  const params = { homeId: target.homeId, ...screen };
  // Another home opens on top, which preserves unsaved input in the current one.
  return isHomeFocused(container, target.homeId)
    ? CommonActions.navigate('Home', params)
    : StackActions.push('Home', params);
}

function createHomeNavigation(container: Container) {
  return {
    /** Opens what a notification or an alarm refers to, in whichever home it is. */
    openTarget(target: PushTarget) {
      settleConfirmation(false);
      Keyboard.dismiss();
      container.dispatch(createTargetAction(container, target));
    },
    resetToHome: (homeId: string) =>
      container.resetRoot({ routes: [{ name: 'Home', params: { homeId } }] }),
    resetToHomeList: () => container.resetRoot({ routes: [{ name: 'HomeList' }] }),
  };
}

/** Navigation into and out of homes. The returned functions are stable. */
export function useHomeNavigation() {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('useHomeNavigation requires a NavigationContainer');
  return useMemo(() => createHomeNavigation(container), [container]);
}
