import type { Context } from '../../context.js';
import { formatSource } from '../../i18n/translator.js';
import type { HubEventHandlers } from '../../serverModule.js';
import { findDeviceLabel, storeTestResult } from '../devices/service.js';
import type { Home } from '../homes/schemas.js';
import { notifyMembers } from '../notifications/service.js';

async function notifyOfDeviceFailure(
  transaction: Context,
  home: Home,
  deviceId: string,
  failure: 'relockFailed' | 'closeFailed' | 'openFailed',
): Promise<void> {
  const label = await findDeviceLabel(transaction, home.id, deviceId);
  if (!label) return;
  await notifyMembers(transaction, home.id, {
    priority: 'normal',
    target: { kind: 'device', homeId: home.id, deviceId },
    composeText: (t) => ({
      title: t(`deviceFailure.${failure}.title`, { home: home.name }),
      body: t(`deviceFailure.${failure}.body`, { source: formatSource(label) }),
    }),
  });
}

export const protectionEventHandlers: HubEventHandlers = {
  detectorTested: (transaction, home, { deviceId, occurredAt }) =>
    storeTestResult(transaction, home.id, deviceId, {
      at: occurredAt,
      outcome: 'passed',
      travelTimeMs: null,
    }),
  async valveTestFinished(transaction, home, { deviceId, occurredAt, outcome, travelTimeMs }) {
    if (outcome === 'skipped' || outcome === 'interrupted') return;
    await storeTestResult(transaction, home.id, deviceId, {
      at: occurredAt,
      outcome,
      travelTimeMs,
    });
    if (outcome !== 'passed') await notifyOfDeviceFailure(transaction, home, deviceId, outcome);
  },
  relockFailed: (transaction, home, { deviceId }) =>
    notifyOfDeviceFailure(transaction, home, deviceId, 'relockFailed'),
};
