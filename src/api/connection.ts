import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/utils/createRequiredContext';
import type { Connection, ServerSocket } from './socket';

const TASK_INTERVAL_MS = 15 * 60_000;

export const [SocketContext, useSocket] = createRequiredContext<ServerSocket>('SocketContext');

export function useConnection<Selection>(select: (connection: Connection) => Selection): Selection {
  const { connection } = useSocket();
  return useSyncExternalStore(connection.subscribe, () => select(connection.getState()));
}

export function useIsOnline(): boolean {
  return useConnection(({ status }) => status === 'online');
}

/** Runs an idempotent `task` on each connect and then periodically, which also retries a failure. */
export function useTaskOnConnect(task: () => Promise<void>): void {
  const isOnline = useIsOnline();
  const { mutate: runTask } = useMutation({ mutationFn: task });

  useEffect(() => {
    if (!isOnline) return;
    runTask();
    const timer = setInterval(() => runTask(), TASK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, runTask]);
}
