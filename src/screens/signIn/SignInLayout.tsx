import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Gradient } from '@/components';
import { Logo } from './Logo';

/** Below this height, as on a small phone or with the keyboard open, the hero is one line. */
const FULL_HERO_MIN_HEIGHT = 700;

function Hero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient tone="primary" className="rounded-b-[32px]" style={{ paddingTop: insets.top }}>
      <View
        className={`items-center justify-center px-5 ${isCompact ? 'h-20 flex-row gap-3' : 'min-h-[280px] gap-1.5'}`}
      >
        <Logo size={isCompact ? 44 : 88} />
        <AppText variant={isCompact ? 'banner' : 'display'} weight="bold" color="onGradient">
          Varde
        </AppText>
        {!isCompact && (
          <AppText color="onGradient" className="text-center">
            {t('signIn.tagline')}
          </AppText>
        )}
      </View>
    </Gradient>
  );
}

interface Props extends PropsWithChildren {
  title?: string;
  message?: string;
}

export function SignInLayout({ title, message, children }: Props) {
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <StatusBar style="light" />
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        <Hero isCompact={availableHeight < FULL_HERO_MIN_HEIGHT} />
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5 pt-6" style={{ paddingBottom: insets.bottom + 20 }}>
            {!!title && (
              <View className="gap-1">
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                <AppText color="textMuted">{message}</AppText>
              </View>
            )}
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
