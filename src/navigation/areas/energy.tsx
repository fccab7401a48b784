import { PendingScreen } from '../PendingScreen';
import { Stack } from '../stack';

export type EnergyParamList = {
  EnergyRules: undefined;
  /** Edits the rule of `deviceId`, or creates one when the load has none. */
  EnergyRuleEditor: { deviceId?: string } | undefined;
  Tariff: undefined;
};

export const energyScreens = (
  <>
    <Stack.Screen name="EnergyRules" component={PendingScreen} />
    <Stack.Screen name="EnergyRuleEditor" component={PendingScreen} />
    <Stack.Screen name="Tariff" component={PendingScreen} />
  </>
);
