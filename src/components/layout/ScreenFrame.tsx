import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/useColors';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import type { Action } from '../Touchable';
import { StackHeader } from './StackHeader';

const PAGE_MARGIN = 20;
const FLOATING_BUTTON_CLEARANCE = 72;

export interface ScreenFrameProps {
  /** Draws the stack header. Dashboard tabs have none. */
  title?: string;
  headerAction?: Action;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: Action & { icon: IconName };
  /** Pulling down refetches every query in use. */
  isRefreshable?: boolean;
}

interface Props extends ScreenFrameProps {
  renderContent: (scrollProps: ScrollViewProps) => ReactNode;
}

function useRefreshControl() {
  const colors = useColors();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** What `Screen` and `ListScreen` share: header, keyboard avoidance, safe areas and refresh. */
export function ScreenFrame({
  title,
  headerAction,
  footer,
  floatingAction,
  isRefreshable,
  renderContent,
}: Props) {
  const bottomMargin = useSafeAreaInsets().bottom + PAGE_MARGIN;
  const refreshControl = useRefreshControl();
  const paddingBottom =
    (footer ? PAGE_MARGIN : bottomMargin) + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {title !== undefined && <StackHeader title={title} action={headerAction} />}
      {renderContent({
        keyboardShouldPersistTaps: 'handled',
        refreshControl: isRefreshable ? refreshControl : undefined,
        contentContainerStyle: {
          flexGrow: 1,
          paddingHorizontal: PAGE_MARGIN,
          paddingTop: 16,
          paddingBottom,
        },
      })}
      {!!footer && (
        <View
          className="gap-3 border-t border-border px-5 pt-3"
          style={{ paddingBottom: bottomMargin }}
        >
          {footer}
        </View>
      )}
      {floatingAction && (
        <View
          className="absolute right-5 rounded-full bg-background shadow-lg"
          style={{ bottom: bottomMargin }}
        >
          <IconButton {...floatingAction} variant="filled" isLarge />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
