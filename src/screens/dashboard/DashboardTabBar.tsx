import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText, Touchable } from '@/components';

export function DashboardTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  return (
    <View role="tablist" className="flex-row border-b border-border bg-header px-4">
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-11 shrink grow items-center justify-center px-1 pb-0.5"
          >
            <AppText
              weight="semibold"
              color={isSelected ? 'link' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {descriptors[route.key]?.options.title}
            </AppText>
            {isSelected && <View className="absolute inset-x-1 bottom-0 h-[3px] bg-primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}
