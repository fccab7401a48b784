import type { PushMessage } from '@/api/schema';
import type { PushGateway } from '@/services/types';
import { createEmitter } from '@/utils/store';

export interface ScriptedPushGateway extends PushGateway {
  registeredTokens: string[];
  emitMessage(message: PushMessage): void;
}

export function createScriptedPushGateway(): ScriptedPushGateway {
  const messages = createEmitter<PushMessage>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    async register(token) {
      registeredTokens.push(token);
    },
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}

export function mergePushGateways(gateways: PushGateway[]): PushGateway {
  return {
    async register(token) {
      await Promise.all(gateways.map((gateway) => gateway.register(token)));
    },
    onMessage(handler) {
      const subscriptions = gateways.map((gateway) => gateway.onMessage(handler));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
