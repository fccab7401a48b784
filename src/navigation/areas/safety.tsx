import type { HistoryFilter } from '@/api/resources/history';
import { AlarmScreen } from '@/screens/alarms/AlarmScreen';
import { BuildingAlarmScreen } from '@/screens/alarms/BuildingAlarmScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { ProtectionCheckScreen } from '@/screens/protection/ProtectionCheckScreen';
import { ProtectionSettingsScreen } from '@/screens/protection/ProtectionSettingsScreen';
import { Stack } from '../stack';

export type SafetyParamList = {
  Alarm: { alarmId: string };
  BuildingAlarm: undefined;
  History: HistoryFilter | undefined;
  ProtectionCheck: undefined;
  ProtectionSettings: undefined;
};

export const safetyScreens = (
  <>
    <Stack.Screen name="Alarm" component={AlarmScreen} options={{ animation: 'fade' }} />
    <Stack.Screen
      name="BuildingAlarm"
      component={BuildingAlarmScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="ProtectionCheck" component={ProtectionCheckScreen} />
    <Stack.Screen name="ProtectionSettings" component={ProtectionSettingsScreen} />
  </>
);
