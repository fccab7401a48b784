import type { DeviceType } from '@/api/schema';
import type { CandidateOffer } from '@/devices/candidates';
import { AutomationEditorScreen } from '@/screens/automations/AutomationEditorScreen';
import { AutomationsScreen } from '@/screens/automations/AutomationsScreen';
import type { TemplateName } from '@/screens/automations/templates';
import { DeviceDetailScreen } from '@/screens/devices/DeviceDetailScreen';
import { AddDeviceScreen } from '@/screens/pairing/AddDeviceScreen';
import { DeviceSetupScreen } from '@/screens/pairing/DeviceSetupScreen';
import { PairDeviceScreen } from '@/screens/pairing/PairDeviceScreen';
import { ValveCheckScreen } from '@/screens/pairing/ValveCheckScreen';
import { RoomsScreen } from '@/screens/rooms/RoomsScreen';
import { Stack } from '../stack';

export type DeviceParamList = {
  DeviceDetail: { deviceId: string };
  PairDevice: { type?: DeviceType } | undefined;
  /** Adds the candidates that are already on the hub's network. */
  DeviceSetup: undefined;
  AddDevice: { offer: CandidateOffer };
  ValveCheck: { deviceId: string };
  Rooms: undefined;
  Automations: undefined;
  AutomationEditor: { automationId?: string; template?: TemplateName } | undefined;
};

export const deviceScreens = (
  <>
    <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
    <Stack.Screen name="PairDevice" component={PairDeviceScreen} />
    <Stack.Screen name="DeviceSetup" component={DeviceSetupScreen} />
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="ValveCheck" component={ValveCheckScreen} />
    <Stack.Screen name="Rooms" component={RoomsScreen} />
    <Stack.Screen name="Automations" component={AutomationsScreen} />
    <Stack.Screen name="AutomationEditor" component={AutomationEditorScreen} />
  </>
);
