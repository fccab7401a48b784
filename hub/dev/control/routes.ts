import { z } from 'zod';
import type { OffsetClock } from '../offsetClock.js';
import { InvalidActionError, runAction } from '../simulator/actions.js';
import { CATALOGUE, type ModelName } from '../simulator/catalogue/index.js';
import type { SimulatedHome } from '../simulator/simulatedHome.js';
import type { Route } from './controlApi.js';
import { NotFoundError, type HomeHost } from './homeHost.js';
import { describeDevice, describeHome, describeModels } from './views.js';

const ActionSchema = z.object({ name: z.string(), value: z.unknown().optional() });

const DeviceSchema = z.object({
  model: z.enum(Object.keys(CATALOGUE) as ModelName[]),
  room: z.string().optional(),
  name: z
    .string()
    .regex(/^[^#+]+$/)
    .optional(),
  externalId: z
    .string()
    .regex(/^0x[0-9a-f]{16}$/)
    .optional(),
  pairing: z.boolean().optional(),
});

const ChargerSchema = z.object({
  url: z.url({ protocol: /^ws$/, hostname: /^127\.0\.0\.1$/ }),
  identity: z.string().min(1),
  password: z.string(),
  room: z.string().optional(),
});

function addDevice(home: SimulatedHome, body: unknown) {
  const { model, name, pairing, ...placement } = DeviceSchema.parse(body);
  if (
    home.devices.some(
      (device) => device.friendlyName === name || device.externalId === placement.externalId,
    )
  ) {
    throw new InvalidActionError(
      `name and externalId must be unique in a home, received ${name} and ${placement.externalId}`,
    );
  }
  const identity = { ...placement, friendlyName: name };
  return pairing ? home.pressPairingButton(model, identity) : home.addDevice(model, identity);
}

function runDeviceAction(home: SimulatedHome, externalId: string, body: unknown) {
  const { name, value } = ActionSchema.parse(body);
  const device = home.listAllDevices().find((device) => device.externalId === externalId);
  if (!device) throw new NotFoundError(`No device has externalId ${externalId}`);
  device.runAction(name, value);
  return device;
}

function runHomeAction(home: SimulatedHome, body: unknown): SimulatedHome {
  const { name, value } = ActionSchema.parse(body);
  runAction(home.createActions(), name, value);
  return home;
}

export function createRoutes(host: HomeHost, clock: OffsetClock): Route[] {
  return [
    {
      pattern: 'GET /models',
      summary: 'Lists the device models.',
      handleRequest: () => ({ items: describeModels() }),
    },
    {
      pattern: 'GET /homes',
      summary: 'Lists the homes with their devices, physical state and actions.',
      handleRequest: () => ({ items: [...host.homes].map(([id, home]) => describeHome(id, home)) }),
    },
    {
      pattern: 'GET /homes/:homeId',
      summary: 'Returns one home.',
      handleRequest: ({ homeId }) => describeHome(homeId, host.getHome(homeId)),
    },
    {
      pattern: 'PUT /homes/:homeId',
      summary: 'Creates the home unless it exists.',
      handleRequest: async ({ homeId }) => describeHome(homeId, await host.ensureHome(homeId)),
    },
    {
      pattern: 'DELETE /homes/:homeId',
      summary: 'Stops and deletes the home.',
      handleRequest: ({ homeId }) => host.deleteHome(homeId),
    },
    {
      pattern: 'POST /homes/:homeId/actions',
      summary: 'Runs an action of the home: {name, value}.',
      handleRequest: async ({ homeId, body }) =>
        describeHome(homeId, await host.changeHome(homeId, (home) => runHomeAction(home, body))),
    },
    {
      pattern: 'POST /homes/:homeId/devices',
      summary: 'Adds a Zigbee device: {model, room?, name?, externalId?, pairing?}.',
      handleRequest: async ({ homeId, body }) =>
        describeDevice(await host.changeHome(homeId, (home) => addDevice(home, body))),
    },
    {
      pattern: 'POST /homes/:homeId/chargers',
      summary: 'Connects an OCPP charger: {url, identity, password, room?}.',
      handleRequest: async ({ homeId, body }) =>
        describeDevice(
          await host.changeHome(homeId, (home) => home.connectCharger(ChargerSchema.parse(body))),
        ),
    },
    {
      pattern: 'POST /homes/:homeId/devices/:externalId/actions',
      summary: 'Runs an action of a device: {name, value?}.',
      handleRequest: async ({ homeId, externalId, body }) =>
        describeDevice(
          await host.changeHome(homeId, (home) => runDeviceAction(home, externalId, body)),
        ),
    },
    {
      pattern: 'PUT /clock',
      summary: 'Sets the clock offset: {offsetMs}.',
      handleRequest: ({ body }) =>
        clock.setOffset(z.object({ offsetMs: z.number() }).parse(body).offsetMs),
    },
  ];
}
