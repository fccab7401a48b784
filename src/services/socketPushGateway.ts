import { readResponse, type ApiClient } from '@/api/client';
import type { ServerSocket } from '@/api/socket';
import type { PushGateway } from './types';

export function createSocketPushGateway(api: ApiClient, socket: ServerSocket): PushGateway {
  return {
    register: (token) => readResponse(api.PUT('/me/push-registration', { body: { token } })),
    onMessage: (handler) => socket.subscribe('push:message', handler),
  };
}
