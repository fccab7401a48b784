import { RoomClimateScreen } from '@/screens/climate/RoomClimateScreen';
import { EnergyRulesScreen } from '@/screens/energy/rules/EnergyRulesScreen';
import { RuleEditorScreen } from '@/screens/energy/rules/RuleEditorScreen';
import { TariffScreen } from '@/screens/energy/tariff/TariffScreen';

import { Stack } from '../stack';

export type EnergyParamList = {
  EnergyRules: undefined;
  /** Edits the rule of `deviceId`, or creates one when the load has none. */
  EnergyRuleEditor: { deviceId?: string } | undefined;
  Tariff: undefined;
  RoomClimate: { roomId: string };
};

export const energyScreens = (
  <>
    <Stack.Screen name="EnergyRules" component={EnergyRulesScreen} />
    <Stack.Screen name="EnergyRuleEditor" component={RuleEditorScreen} />
    <Stack.Screen name="Tariff" component={TariffScreen} />
    <Stack.Screen name="RoomClimate" component={RoomClimateScreen} />
  </>
);
