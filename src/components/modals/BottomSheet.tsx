import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { confirmDiscard } from '../forms/useDiscardGuard';
import { IconButton } from '../IconButton';
import { useIsScrollEnabled } from '../layout/scrollLock';
import { ModalLayer } from './ModalLayer';
import { OverlayHost } from './OverlayHost';

const SLIDE_DISTANCE = 80;

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

/** Unlike `useIsFocused`, also works outside a navigator. */
function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered;
}

/** Open while mounted. It hides while another screen, such as an alarm, covers its own. */
export function BottomSheet({ title, onClose, hasUnsavedChanges, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsScreenCovered();
  const isScrollEnabled = useIsScrollEnabled();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <ModalLayer isVisible={!isCovered} onRequestClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className="grow"
          style={{ minHeight: insets.top + 24 }}
        />
        <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
          <View
            testID="bottom-sheet"
            className="shrink rounded-t-banner border-x border-t border-border bg-background"
          >
            <View className="flex-row items-center gap-3 pb-1 pl-5 pr-2.5 pt-3">
              <AppText variant="title" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              scrollEnabled={isScrollEnabled}
            >
              <View className="gap-3 px-5 pt-1" style={{ paddingBottom: insets.bottom + 20 }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </ModalLayer>
  );
}
