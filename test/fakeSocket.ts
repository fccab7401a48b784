import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import type { CommandOutcome, CommandRequest, Device, ServerToAppEvents } from '@/api/schema';
import type { Connection, ServerSocket } from '@/api/socket';
import { createStore } from '@/utils/store';
import { createId } from './fixtures';

function buildConnection(isOnline: boolean): Connection {
  return isOnline
    ? { status: 'online', id: createId('connection') }
    : { status: 'offline', id: null };
}

export function createFakeSocket(isInitiallyOnline: boolean) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const connection = createStore(buildConnection(isInitiallyOnline));
  const commands: CommandRequest[] = [];
  const isOnline = () => connection.getState().status === 'online';

  function addListener(name: string, handler: Parameters<EventEmitter['on']>[1]) {
    emitter.on(name, handler);
    return () => void emitter.off(name, handler);
  }

  async function emitEvent<Name extends keyof ServerToAppEvents>(
    name: Name,
    payload: ServerToAppEvents[Name],
  ) {
    await act(async () => emitter.emit(name, payload));
  }

  const client: ServerSocket = {
    connection,
    connect: jest.fn(),
    disconnect: jest.fn(),
    subscribe: addListener,
    onHeartbeat: (handler) => addListener('heartbeat', handler),
    emitCommand(request) {
      if (isOnline()) commands.push(request);
      return isOnline();
    },
  };

  return {
    client,
    /** Every command that the app has sent. */
    commands,
    isOnline,
    emitEvent,
    emitHeartbeat: () => act(async () => emitter.emit('heartbeat')),
    emitDeviceState: ({ id, ...device }: Device) =>
      emitEvent('device:state', { deviceId: id, ...device }),
    setOnline: (isNowOnline: boolean) =>
      act(async () => connection.setState(buildConnection(isNowOnline))),
    /** Sends the result of the latest command. */
    async answerCommand(outcome: CommandOutcome = { status: 'done' }) {
      const command = commands.at(-1);
      if (!command?.commandId) throw new Error('No command has been sent');
      await emitEvent('command:result', {
        commandId: command.commandId,
        deviceId: command.deviceId,
        ...outcome,
      });
    },
  };
}
