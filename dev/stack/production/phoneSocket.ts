import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import type { CommandResult, DeviceAction, ServerToAppEvents } from '../../../src/api/schema';
import { waitUntil } from '../time';

/** The app's side of the socket. It reconnects by itself and records every event. */
export class PhoneSocket {
  readonly socket: Socket;
  private readonly events: { [Name in keyof ServerToAppEvents]?: ServerToAppEvents[Name][] } = {};
  private connectedAtMs = 0;

  constructor(serverUrl: string, token: string) {
    this.socket = io(serverUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: 1000,
    });
    this.socket.on('connect', () => (this.connectedAtMs = performance.now()));
    this.socket.onAny((name: keyof ServerToAppEvents, payload, acknowledge?: () => void) => {
      (this.events[name] ??= []).push(payload);
      acknowledge?.();
    });
  }

  async waitUntilConnected(): Promise<void> {
    await waitUntil('the phone is connected', () => this.socket.connected);
  }

  /** Oldest first. */
  listEvents<Name extends keyof ServerToAppEvents>(name: Name): ServerToAppEvents[Name][] {
    return this.events[name] ?? [];
  }

  /** Returns the command id. As in the app, nothing is queued while the socket is disconnected. */
  sendCommand(action: DeviceAction): string {
    const commandId = randomUUID();
    const connectionAgeMs = performance.now() - this.connectedAtMs;
    this.socket.emit('command', { ...action, commandId, connectionAgeMs });
    this.socket.sendBuffer = [];
    return commandId;
  }

  findResult(commandId: string): CommandResult | undefined {
    return this.listEvents('command:result').findLast((result) => result.commandId === commandId);
  }

  waitForResult(commandId: string): Promise<CommandResult> {
    return waitUntil(`command ${commandId} has a result`, () => this.findResult(commandId));
  }
}
