import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { HubRequestsSchema } from '../../src/contract/hubSocket.js';
import { generateHubCredentials, registerHub } from '../../src/modules/hubs/credentials.js';
import { createSocket, waitForConnection } from './sockets.js';

export const IDLE_STATUS = {
  isDeviceNetworkOnline: true,
  isMotionArmed: false,
  motionSuspendedUntil: null,
  awaySince: null,
  leakOverrideUntil: null,
  isValveTestRunning: false,
};

/** A hub on a real socket. Replace an entry of `handlers`, or set `refusals[name]` to a code. */
class FakeHub {
  requests = [];
  discoveredDevices = [];
  refusals = {};
  handlers = {
    getUptime: () => ({ uptimeMs: 1000 }),
    executeCommand: () => ({ status: 'done' }),
    startPairing: () => ({ durationMs: 60_000, ocpp: null }),
    listDiscoveredDevices: () => ({ devices: this.discoveredDevices }),
    setMotionArmed: ({ isArmed }) => ({ ...IDLE_STATUS, isMotionArmed: isArmed }),
    setAway: ({ isAway }) => ({ ...IDLE_STATUS, awaySince: isAway ? this.getTime() : null }),
    runGoodNight: () => ({ results: [] }),
    runActions: ({ actions }) => ({
      results: actions.map(({ deviceId }) => ({ deviceId, status: 'done' })),
    }),
  };

  constructor(server, { serial, secret }) {
    Object.assign(this, { server, serial, secret });
  }

  getTime() {
    return this.server.clock.now().toISOString();
  }

  async connect(server = this.server) {
    this.server = server;
    const auth = { serial: this.serial, secret: this.secret, firmware: '1.0.0' };
    this.socket = createSocket(`${server.url}/hub`, auth);
    this.socket.on('hub:request', async ({ name, request }, acknowledge) => {
      this.requests.push({ name, request });
      HubRequestsSchema.shape[name].shape.request.parse(request);
      if (this.refusals[name]) acknowledge({ ok: false, code: this.refusals[name] });
      else acknowledge({ ok: true, response: (await this.handlers[name]?.(request)) ?? null });
    });
    await waitForConnection(this.socket);
    await server.waitUntilIdle();
  }

  async disconnect() {
    this.socket.disconnect();
    await expect
      .poll(() => this.server.context.realtime.hubConnections.has(this.serial))
      .toBe(false);
    await this.server.waitUntilIdle();
  }

  listRequests(name) {
    return this.requests.filter((entry) => entry.name === name).map((entry) => entry.request);
  }

  getLastRequest(name) {
    return this.listRequests(name).at(-1);
  }

  buildEvent(fields) {
    return { id: randomUUID(), occurredAt: this.getTime(), ...fields };
  }

  /** Resolves to the event after the server has applied it and run the resulting jobs. */
  async sendEvent(fields) {
    const event = this.buildEvent(fields);
    const { eventIds } = await this.socket.emitWithAck('hub:events', { events: [event] });
    expect(eventIds).toEqual([event.id]);
    await this.server.waitUntilIdle();
    return event;
  }

  async sendState(state) {
    const response = await this.socket.emitWithAck('hub:state', { devices: [], ...state });
    expect(response).toEqual({ isStored: true });
  }

  buildReport(device, state, health = {}) {
    return {
      deviceId: device.id,
      type: device.type,
      state: { ...device.state, ...state },
      online: true,
      lastSeen: this.getTime(),
      battery: null,
      isBatteryLow: null,
      isTampered: null,
      hasFault: null,
      roomTempC: null,
      ...health,
    };
  }

  reportDevice(device, state, health?) {
    return this.sendState({ devices: [this.buildReport(device, state, health)] });
  }
}

export async function provisionHub(server) {
  const credentials = generateHubCredentials();
  await registerHub(server.context, credentials);
  return new FakeHub(server, credentials);
}

export async function connectHub(server) {
  const hub = await provisionHub(server);
  await hub.connect();
  return hub;
}
