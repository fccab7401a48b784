import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSocket, useTaskOnConnect } from '@/api/connection';
import { queryKeys } from '@/api/queryKeys';
import { useSession } from '@/api/session';
import type { Services } from './types';
import { useServices } from './useServices';

const INSTALLATION_TOKEN_KEY = 'varde.installationToken';

async function getInstallationToken({ storage, createUuid }: Services): Promise<string> {
  const storedToken = await storage.getItem(INSTALLATION_TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = createUuid();
  await storage.setItem(INSTALLATION_TOKEN_KEY, token);
  return token;
}

/** Asks for permission, registers this installation and displays each message once. */
export function usePushNotifications(): void {
  const services = useServices();
  const { notifications, createPushGateway } = services;
  const { api } = useSession();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const gateway = useMemo(() => createPushGateway(api, socket), [createPushGateway, api, socket]);

  useTaskOnConnect(async () => gateway.register(await getInstallationToken(services)));

  useEffect(() => {
    void notifications
      .requestPermission()
      .then((permission) => queryClient.setQueryData(queryKeys.notificationPermission, permission));
  }, [notifications, queryClient]);

  useEffect(() => {
    const displayedIds = new Set<string>();
    return gateway.onMessage((message) => {
      if (displayedIds.has(message.id)) return;
      displayedIds.add(message.id);
      void notifications.displayMessage(message);
    });
  }, [gateway, notifications]);
}
