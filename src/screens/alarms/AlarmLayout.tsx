import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHome } from '@/api/snapshot';
import { AppText, Badge, Gradient, IconButton, OfflineNotice, type IconName } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import type { GradientTone } from '@/theme/colors';
import { AlarmEmblem } from './AlarmEmblem';

const MIN_REGULAR_HEIGHT = 740;
/** The largest that fits above the content is used. When none fits, the emblem is in the header. */
const EMBLEM_SIZES = [144, 112, 88, 64];
const HEADER_EMBLEM_SIZE = 48;
const EMBLEM_MARGIN = 8;

interface Props extends PropsWithChildren {
  tone: GradientTone;
  icon: IconName;
  isPulsing: boolean;
  title: string;
  subtitle?: string;
  badgeLabel?: string;
  /** Always pinned to the bottom. */
  actions: ReactNode;
  /** Pinned too when there is room. On a short screen or with large text they scroll. */
  secondaryActions?: ReactNode;
}

function AlarmHeader({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useHome();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-3">
      <IconButton
        icon="close"
        color="onGradient"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <AppText weight="medium" color="onGradient" numberOfLines={1} className="flex-1 text-center">
        {name}
      </AppText>
      <View className="min-w-11">{children}</View>
    </View>
  );
}

export function AlarmLayout({
  tone,
  icon,
  isPulsing,
  title,
  subtitle,
  badgeLabel,
  actions,
  secondaryActions,
  children,
}: Props) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const freeHeight = isCompact ? 0 : viewportHeight - contentHeight - 2 * EMBLEM_MARGIN;
  const emblemSize = EMBLEM_SIZES.find((size) => size <= freeHeight);
  const emblemProps = { icon, isPulsing: isPulsing && isFocused, isUrgent: tone === 'danger' };

  return (
    <Gradient
      testID="alarm-screen"
      tone={tone}
      className="flex-1"
      style={{ paddingTop: insets.top }}
    >
      {isFocused && <StatusBar style="light" />}
      <AlarmHeader>
        {!emblemSize && <AlarmEmblem {...emblemProps} size={HEADER_EMBLEM_SIZE} />}
      </AlarmHeader>
      <ScrollView
        indicatorStyle="white"
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {!!emblemSize && (
          <View className="items-center" style={{ marginVertical: EMBLEM_MARGIN }}>
            <AlarmEmblem {...emblemProps} size={emblemSize} />
          </View>
        )}
        <View
          className="gap-3 px-5 pb-3"
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          <View className="items-center gap-0.5 pb-1">
            <AppText variant="display" color="onGradient" role="heading" className="text-center">
              {title}
            </AppText>
            {!!subtitle && (
              <AppText color="onGradient" className="max-w-full text-center">
                {subtitle}
              </AppText>
            )}
            {!!badgeLabel && (
              <View className="pt-2">
                <Badge tone="success" label={badgeLabel} />
              </View>
            )}
          </View>
          <OfflineNotice />
          {children}
          {isCompact && secondaryActions}
        </View>
      </ScrollView>
      <View
        className={`gap-2.5 border-t px-5 pt-3 ${contentHeight > viewportHeight ? 'border-white/20' : 'border-transparent'}`}
        style={{ paddingBottom: Math.max(insets.bottom, isCompact ? 12 : 24) }}
      >
        {actions}
        {!isCompact && secondaryActions}
      </View>
    </Gradient>
  );
}

export function AlarmPanel({ children }: PropsWithChildren) {
  return <View className="gap-3 rounded-card bg-black/20 px-4 py-3.5">{children}</View>;
}

export function AlarmHint({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="onGradient" className="text-center">
      {text}
    </AppText>
  );
}
