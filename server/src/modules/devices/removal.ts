import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { RemovalTarget } from '../../serverModule.js';
import { recordEvent } from '../history/service.js';
import { changeHubConfig, requestHub } from '../hubs/service.js';
import { getDevice, listDeviceConfigs } from './queries.js';
import type { RemovalImpact } from './schemas.js';
import { devices } from './tables.js';

export async function getRemovalImpact(
  context: Context,
  target: RemovalTarget,
): Promise<RemovalImpact> {
  const impact: RemovalImpact = { automations: [], energyRules: [] };
  for (const module of context.modules) {
    Object.assign(impact, await module.getRemovalImpact?.(context, target));
  }
  return impact;
}

/** Lets each module update what refers to a device or a room that is about to be deleted. */
export async function prepareRemoval(transaction: Context, target: RemovalTarget): Promise<void> {
  for (const module of transaction.modules) await module.onRemoval?.(transaction, target);
  emitHomeChanged(transaction, target.homeId, [
    'snapshot',
    'candidates',
    'protection',
    'automations',
    'energy',
  ]);
}

export async function deleteDevice(
  context: Context,
  homeId: string,
  deviceId: string,
  actorId: string,
): Promise<void> {
  const { externalId } = await changeHubConfig(context, homeId, async (transaction) => {
    const device = await getDevice(transaction, homeId, deviceId);
    await prepareRemoval(transaction, { kind: 'device', homeId, id: deviceId });
    await recordEvent(transaction, {
      homeId,
      deviceId,
      actorId,
      details: { code: 'deviceRemoved' },
    });
    await transaction.db.delete(devices).where(eq(devices.id, deviceId));
    return device;
  });

  // One physical device can back several devices.
  const remainingDevices = await listDeviceConfigs(context, homeId);
  if (remainingDevices.some((device) => device.externalId === externalId)) return;
  context.backgroundTasks.startTask(() =>
    requestHub(context, homeId, 'removeFromNetwork', { externalId }).catch((error: unknown) => {
      context.logger.info({ err: error, homeId }, 'The removed device remains a candidate');
    }),
  );
}
