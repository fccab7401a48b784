import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText, Touchable } from '@/components';

export function DashboardTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  return (
    <View role="tablist" className="flex-row border-b border-border bg-header px-3">
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-11 flex-1 items-center justify-center pb-0.5"
          >
            <AppText
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'link' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className="-mx-1 max-w-none"
            >
              {descriptors[route.key]?.options.title}
            </AppText>
            {isSelected && <View className="absolute inset-x-2 bottom-0 h-[3px] bg-primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}
