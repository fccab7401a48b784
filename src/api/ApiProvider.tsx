import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/useServices';
import { useStore } from '@/utils/store';
import { SocketContext, useTaskOnConnect } from './connection';
import { createPersistOptions, createQueryClient } from './queryCache';
import { queryKeys } from './queryKeys';
import { SessionContext, useSession, type Session } from './session';
import { synchronizeCache } from './socketEvents';

const REVOCATION_RETRY_INTERVAL_MS = 15_000;

function RestoredCacheGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

function TokenRenewal() {
  useTaskOnConnect(useSession().renewTokenIfDue);
  return null;
}

/** Polls, because a signed-out app has no socket that reports the server as reachable. */
function useRevocationRetry({ revokeQueuedTokens }: Session) {
  useEffect(() => {
    void revokeQueuedTokens();
    const timer = setInterval(revokeQueuedTokens, REVOCATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [revokeQueuedTokens]);
}

function SignedInProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const { storage, createSocket } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, session));
  const [socket] = useState(() =>
    createSocket({
      getToken: session.getToken,
      // If the session was revoked, this request gets the 401 that signs the user out.
      onRejected: () => void queryClient.invalidateQueries({ queryKey: queryKeys.user }),
    }),
  );

  useEffect(() => {
    const stopSynchronizing = synchronizeCache(queryClient, socket);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      socket.connect();
      void queryClient.invalidateQueries();
    });
    socket.connect();
    return () => {
      appStateSubscription.remove();
      stopSynchronizing();
      socket.disconnect();
    };
  }, [queryClient, socket]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SocketContext value={socket}>
        <TokenRenewal />
        <RestoredCacheGate>{children}</RestoredCacheGate>
      </SocketContext>
    </PersistQueryClientProvider>
  );
}

interface Props extends PropsWithChildren {
  session: Session;
}

/** Each sign-in gets its own query cache and socket, so nothing carries over to the next user. */
export function ApiProvider({ session, children }: Props) {
  const [signedOutClient] = useState(createQueryClient);
  const isSignedIn = useStore(session.status) === 'signedIn';
  useRevocationRetry(session);
  return (
    <SessionContext value={session}>
      {isSignedIn ? (
        <SignedInProvider>{children}</SignedInProvider>
      ) : (
        <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>
      )}
    </SessionContext>
  );
}
