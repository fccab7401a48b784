import { PendingScreen } from '../PendingScreen';
import { Stack } from '../stack';

export type SafetyParamList = {
  Alarm: { alarmId: string };
  BuildingAlarm: undefined;
  History: { deviceId?: string } | undefined;
  ProtectionCheck: undefined;
  ProtectionSettings: undefined;
};

export const safetyScreens = (
  <>
    <Stack.Screen name="Alarm" component={PendingScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="BuildingAlarm" component={PendingScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="History" component={PendingScreen} />
    <Stack.Screen name="ProtectionCheck" component={PendingScreen} />
    <Stack.Screen name="ProtectionSettings" component={PendingScreen} />
  </>
);
