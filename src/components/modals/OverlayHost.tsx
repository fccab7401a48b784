import { useEffect, useId, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { slowRequestRetries } from '@/api/transport';
import { createStore, useStore } from '@/utils/store';
import { Notice } from '../Notice';
import { pendingConfirmation } from './confirmation';
import { ConfirmDialog } from './ConfirmDialog';
import { currentToast } from './toast';

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 8000;
/** The top offset clears the stack header. */
const EDGE_OFFSETS = { top: 66, bottom: 20 };

const mountedHostIds = createStore<string[]>([]);

interface FloatingNoticeProps extends PropsWithChildren {
  edge: 'top' | 'bottom';
  isInteractive?: boolean;
}

function FloatingNotice({ edge, isInteractive, children }: FloatingNoticeProps) {
  const offset = useSafeAreaInsets()[edge] + EDGE_OFFSETS[edge];
  return (
    <View
      className="absolute inset-x-5 rounded-card bg-background shadow-lg"
      style={{ [edge]: offset, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}

function Toast() {
  const toast = useStore(currentToast);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'success' ? TOAST_DURATION_MS : ERROR_TOAST_DURATION_MS;
    const timer = setTimeout(() => currentToast.setState(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // A failure goes at the top, where the keyboard cannot cover it.
  return (
    toast && (
      <FloatingNotice edge={toast.tone === 'success' ? 'bottom' : 'top'}>
        <Notice {...toast} />
      </FloatingNotice>
    )
  );
}

function SlowRequestNotice() {
  const { t } = useTranslation();
  const retries = useStore(slowRequestRetries);
  if (retries.length === 0) return null;
  return (
    <FloatingNotice edge="top" isInteractive>
      <Notice
        tone="warning"
        icon="hourglass"
        message={t('common.slowRequest')}
        action={{
          label: t('common.retry'),
          onPress: () => retries.forEach((retryRequest) => retryRequest()),
        }}
      />
    </FloatingNotice>
  );
}

/**
 * Draws the toast, the slow-request notice and the confirmation dialog. A native modal covers
 * everything outside it, so each sheet mounts a host too, and only the latest host draws.
 */
export function OverlayHost() {
  const hostId = useId();
  const isTopmost = useStore(mountedHostIds).at(-1) === hostId;
  const confirmation = useStore(pendingConfirmation);

  useEffect(() => {
    mountedHostIds.setState([...mountedHostIds.getState(), hostId]);
    return () => mountedHostIds.setState(mountedHostIds.getState().filter((id) => id !== hostId));
  }, [hostId]);

  if (!isTopmost) return null;
  return (
    <>
      <SlowRequestNotice />
      <Toast />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
