import { expect } from '@playwright/test';
import { MINUTE_MS, waitUntil } from '../../../dev/stack/time';
import {
  listAllAlarms,
  listDistinctMessages,
  RECOVERY_TIMEOUT_MS,
  sendAlarmAction,
  waitForOpenAlarms,
} from '../support/observations';
import type { Workload, WorkloadContext } from './workload';

const ESCALATION_DELAY_MS = MINUTE_MS;
const CONTACT_INTERVAL_MS = MINUTE_MS / 2;
const FIRST_CONTACT = '+4791234561';
const SECOND_CONTACT = '+4791234562';
const RECIPIENTS = [FIRST_CONTACT, SECOND_CONTACT, 'Alarm centre'];

/** Nobody answers the smoke alarm, so each recipient must get one alert and one all-clear. */
export async function createSmokeWorkload(context: WorkloadContext): Promise<Workload> {
  const { stack, home, injector, recordSample } = context;
  const detector = await home.installDevice('smoke');
  await home.client.addContact({ name: 'First', phone: FIRST_CONTACT });
  await home.client.addContact({ name: 'Second', phone: SECOND_CONTACT });
  let cycleCount = 0;

  function countMessages(recipient: string): number {
    return (['sms', 'alarmCentre'] as const)
      .flatMap((channel) => listDistinctMessages(stack, channel, home.hub.serial))
      .filter(({ to }) => to === recipient).length;
  }

  async function waitForMessages(recipients: string[], count: number): Promise<void> {
    await waitUntil(
      `${recipients.join(', ')} received escalation message ${count} (${home.hub.name})`,
      () => recipients.every((recipient) => countMessages(recipient) >= count),
      ESCALATION_DELAY_MS + RECOVERY_TIMEOUT_MS,
    );
  }

  async function escalateSmoke(): Promise<void> {
    const triggeredAtMs = performance.now();
    injector.recordTrigger(home);
    await home.bridge.reportStateDurably(detector, { smoke: true });
    await waitForMessages([FIRST_CONTACT], 2 * cycleCount - 1);
    recordSample('escalation, after 60 s', performance.now() - triggeredAtMs - ESCALATION_DELAY_MS);
    await waitForMessages(RECIPIENTS, 2 * cycleCount - 1);
  }

  async function clearSmoke(): Promise<void> {
    await home.bridge.reportStateDurably(detector, { smoke: false });
    await waitForMessages(RECIPIENTS, 2 * cycleCount);
    await home.bridge.saveBroker();
    const alarms = await waitForOpenAlarms(home, 'the smoke has cleared', (open) =>
      open.some(({ type, clearedAt }) => type === 'smoke' && clearedAt),
    );
    for (const alarm of alarms) {
      if (alarm.type === 'smoke') await sendAlarmAction(home, alarm, 'resolve');
    }
  }

  return {
    cycleDurationMs: ESCALATION_DELAY_MS + CONTACT_INTERVAL_MS,
    async runCycle() {
      cycleCount += 1;
      await escalateSmoke();
      await clearSmoke();
    },
    async verifyOutcome() {
      const alarms = await listAllAlarms(home);
      expect(alarms.filter(({ type }) => type === 'smoke')).toHaveLength(cycleCount);
      for (const recipient of RECIPIENTS) {
        expect(countMessages(recipient), `messages to ${recipient}`).toBe(2 * cycleCount);
      }
    },
  };
}
