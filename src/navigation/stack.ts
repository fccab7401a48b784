import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DeviceParamList } from './areas/devices';
import type { EnergyParamList } from './areas/energy';
import type { ManagerParamList, PeopleParamList } from './areas/people';
import type { SafetyParamList } from './areas/safety';

export type DashboardTabParamList = {
  Safety: undefined;
  Energy: undefined;
  Climate: undefined;
  Devices: undefined;
};

/** Screens of the nested stack that belongs to one home. */
export type HomeParamList = SafetyParamList &
  DeviceParamList &
  EnergyParamList &
  PeopleParamList & {
    Dashboard: NavigatorScreenParams<DashboardTabParamList> | undefined;
    Settings: undefined;
    HomeSettings: undefined;
    HomeDetails: undefined;
    ReplaceHub: undefined;
  };

/** Screens that need no home. They can also be opened from within one. */
type RootParamList = ManagerParamList & {
  Home: { homeId: string } & (NavigatorScreenParams<HomeParamList> | { screen?: never });
  HomeList: undefined;
  AddHub: undefined;
  AccountSettings: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
};

export type AppParamList = RootParamList & HomeParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

export const Stack = createNativeStackNavigator<AppParamList>();

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take over drags on dials and charts.
  fullScreenGestureEnabled: false,
};

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppParamList>>();
}
