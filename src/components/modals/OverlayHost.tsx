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
const HEADER_CLEARANCE = 66;

const mountedHostIds = createStore<string[]>([]);

/** At the top of the screen, where the keyboard cannot cover it. */
function FloatingNotice({
  isInteractive,
  children,
}: PropsWithChildren<{ isInteractive?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-5 rounded-card bg-background shadow-lg"
      style={{ top: insets.top + HEADER_CLEARANCE, pointerEvents: isInteractive ? 'auto' : 'none' }}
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

  return (
    toast && (
      <FloatingNotice>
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
    <FloatingNotice isInteractive>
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
