import type { DeviceType } from '@/api/schema';
import { PendingScreen } from '../PendingScreen';
import { Stack } from '../stack';

export type DeviceParamList = {
  DeviceDetail: { deviceId: string };
  PairDevice: { type?: DeviceType } | undefined;
  /** Adds the candidates that are already on the hub's network. */
  DeviceSetup: undefined;
  ValveCheck: { deviceId: string };
  Rooms: undefined;
  Automations: undefined;
  AutomationEditor: { automationId?: string } | undefined;
};

export const deviceScreens = (
  <>
    <Stack.Screen name="DeviceDetail" component={PendingScreen} />
    <Stack.Screen name="PairDevice" component={PendingScreen} />
    <Stack.Screen name="DeviceSetup" component={PendingScreen} />
    <Stack.Screen name="ValveCheck" component={PendingScreen} />
    <Stack.Screen name="Rooms" component={PendingScreen} />
    <Stack.Screen name="Automations" component={PendingScreen} />
    <Stack.Screen name="AutomationEditor" component={PendingScreen} />
  </>
);
