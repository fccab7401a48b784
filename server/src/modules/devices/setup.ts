import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { COMMANDS_BY_DEVICE_TYPE } from '../../contract/constants.js';
import { createId } from '../../db/ids.js';
import {
  assertBelowLimit,
  createFieldError,
  createValidationError,
  ProblemError,
} from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { recordEvent } from '../history/service.js';
import { changeHubConfig, confirmHubConfig, requestHub } from '../hubs/service.js';
import { listRooms } from '../rooms/service.js';
import { getDevice, listDeviceConfigs } from './queries.js';
import type { Device, DeviceCreationSchema, DeviceType } from './schemas.js';
import { devices } from './tables.js';

type DeviceCreation = z.infer<typeof DeviceCreationSchema>;
type DeviceChanges = Partial<Pick<Device, 'name' | 'roomId' | 'polarity'>>;

/**
 * A physical device backs at most one type that takes commands. A valve that was also added as a
 * light could be opened by an automation during a leak.
 */
function findConflictingType(type: DeviceType, addedTypes: DeviceType[]): DeviceType | undefined {
  const isControllable = (deviceType: DeviceType) => COMMANDS_BY_DEVICE_TYPE[deviceType].length > 0;
  return addedTypes.find(
    (added) => added === type || (isControllable(added) && isControllable(type)),
  );
}

function selectAddedTypes(addedDevices: Pick<Device, 'externalId' | 'type'>[], externalId: string) {
  return addedDevices.filter((device) => device.externalId === externalId).map(({ type }) => type);
}

export async function listDeviceCandidates(context: Context, homeId: string) {
  const discovery = await requestHub(context, homeId, 'listDiscoveredDevices', null);
  const addedDevices = await listDeviceConfigs(context, homeId);
  return discovery.devices.flatMap((discoveredDevice) => {
    const addedTypes = selectAddedTypes(addedDevices, discoveredDevice.externalId);
    const supportedTypes = discoveredDevice.supportedTypes.filter(
      (type) => !findConflictingType(type, addedTypes),
    );
    const isFullyAdded = addedTypes.length > 0 && supportedTypes.length === 0;
    return isFullyAdded ? [] : { ...discoveredDevice, supportedTypes, addedTypes };
  });
}

async function getDiscoveredHardware(
  context: Context,
  homeId: string,
  { externalId, type }: DeviceCreation,
) {
  const discovery = await requestHub(context, homeId, 'listDiscoveredDevices', null);
  const discoveredDevice = discovery.devices.find((device) => device.externalId === externalId);
  if (!discoveredDevice) {
    throw new ProblemError(
      'candidateNotFound',
      `externalId ${externalId} is not on the device network`,
    );
  }
  const { supportedTypes, vendor, model, capabilities } = discoveredDevice;
  if (!supportedTypes.includes(type)) {
    throw new ProblemError(
      'deviceTypeUnsupported',
      `type must be one of [${supportedTypes.join(', ')}], received ${type}`,
    );
  }
  return { vendor, model, capabilities };
}

async function assertRoomInHome(
  context: Context,
  homeId: string,
  roomId?: string | null,
): Promise<void> {
  if (!roomId) return;
  const rooms = await listRooms(context, homeId);
  if (rooms.some((room) => room.id === roomId)) return;
  const violation = `must be a room of this home, received ${roomId}`;
  throw createValidationError([createFieldError('roomId', 'unknownRoom', violation)]);
}

export async function createDevice(
  context: Context,
  homeId: string,
  creation: DeviceCreation,
  actorId: string,
): Promise<Device> {
  const { externalId, type } = creation;
  const hardware = await getDiscoveredHardware(context, homeId, creation);
  const deviceId = createId();
  await changeHubConfig(context, homeId, async (transaction) => {
    const addedDevices = await listDeviceConfigs(transaction, homeId);
    const conflictingType = findConflictingType(type, selectAddedTypes(addedDevices, externalId));
    if (conflictingType) {
      throw new ProblemError(
        'deviceAlreadyAdded',
        `externalId ${externalId} is already added as ${conflictingType}`,
      );
    }
    assertBelowLimit('devicesPerHome', addedDevices.length);
    await assertRoomInHome(transaction, homeId, creation.roomId);
    await transaction.db.insert(devices).values({ ...creation, id: deviceId, homeId, hardware });
    await recordEvent(transaction, { homeId, deviceId, actorId, details: { code: 'deviceAdded' } });
    emitHomeChanged(transaction, homeId, ['snapshot', 'candidates', 'protection']);
  });
  return getDevice(context, homeId, deviceId);
}

export function updateDevice(
  context: Context,
  homeId: string,
  deviceId: string,
  changes: DeviceChanges,
): Promise<Device> {
  return changeHubConfig(context, homeId, async (transaction) => {
    const device = { ...(await getDevice(transaction, homeId, deviceId)), ...changes };
    const { name, roomId, polarity } = device;
    await assertRoomInHome(transaction, homeId, changes.roomId);
    await transaction.db
      .update(devices)
      .set({ name, roomId, polarity })
      .where(eq(devices.id, deviceId));
    emitHomeChanged(transaction, homeId, ['snapshot', 'protection']);
    return device;
  });
}

/** The app's next step is `openValve`, which has the opposite effect under a stale polarity. */
export async function setValvePolarity(
  context: Context,
  homeId: string,
  deviceId: string,
  polarity: Device['polarity'],
): Promise<Device> {
  const { type } = await getDevice(context, homeId, deviceId);
  if (type !== 'valve') {
    throw new ProblemError('deviceTypeUnsupported', `device type must be valve, received ${type}`);
  }
  const device = await updateDevice(context, homeId, deviceId, { polarity });
  await confirmHubConfig(context, homeId);
  return device;
}
