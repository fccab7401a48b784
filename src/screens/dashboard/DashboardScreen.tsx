import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wrapTabScreen } from '@/navigation/ScreenErrorBoundary';
import type { DashboardTabParamList } from '@/navigation/stack';
import { ClimateTab } from '../climate/ClimateTab';
import { DevicesTab } from '../devices/DevicesTab';
import { EnergyTab } from '../energy/EnergyTab';
import { SafetyTab } from '../safety/SafetyTab';
import { DashboardHeader } from './DashboardHeader';
import { DashboardTabBar } from './DashboardTabBar';

const Tabs = createBottomTabNavigator<DashboardTabParamList>();

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <DashboardHeader />
      <Tabs.Navigator
        screenLayout={wrapTabScreen}
        tabBar={(props) => <DashboardTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen
          name="Safety"
          component={SafetyTab}
          options={{ title: t('dashboard.tabs.safety') }}
        />
        <Tabs.Screen
          name="Energy"
          component={EnergyTab}
          options={{ title: t('dashboard.tabs.energy') }}
        />
        <Tabs.Screen
          name="Climate"
          component={ClimateTab}
          options={{ title: t('dashboard.tabs.climate') }}
        />
        <Tabs.Screen
          name="Devices"
          component={DevicesTab}
          options={{ title: t('dashboard.tabs.devices') }}
        />
      </Tabs.Navigator>
    </View>
  );
}
