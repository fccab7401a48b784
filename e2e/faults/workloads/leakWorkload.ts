import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import type { InstalledDevice } from '../../../dev/stack/production/productionHome';
import type { Alarm } from '../../../src/api/schema';
import {
  listAllAlarms,
  listDistinctMessages,
  sendAlarmAction,
  waitForOpenAlarms,
} from '../support/observations';
import { installDevices, type Workload, type WorkloadContext } from './workload';

const SENSOR_COUNT = 20;
const MIN_TRIGGERS_PER_CYCLE = 10;
const MAX_REPORT_INTERVAL_MS = 500;

/** What the server must hold for a sensor. */
interface SensorModel {
  sensor: InstalledDevice;
  alarmIds: Set<string>;
  /** Acknowledged, so that a trigger which is applied again shows as a reactivation. */
  openAlarm?: Alarm;
}

function findTriggeredAlarm(alarms: Alarm[], { sensor, openAlarm }: SensorModel) {
  return alarms.find(
    ({ deviceId, triggerId }) => deviceId === sensor.id && triggerId !== openAlarm?.triggerId,
  );
}

/** Each trigger must close the valve, and open or reactivate exactly one alarm. */
class LeakWorkload implements Workload {
  readonly cycleDurationMs = 2 * SENSOR_COUNT * MAX_REPORT_INTERVAL_MS;
  private readonly models: SensorModel[];

  constructor(
    private readonly context: WorkloadContext,
    private readonly valve: InstalledDevice,
    sensors: InstalledDevice[],
    public remainingTriggerCount: number,
  ) {
    this.models = sensors.map((sensor) => ({ sensor, alarmIds: new Set() }));
  }

  /** Wets and dries some sensors without waiting for the product, then checks the result. */
  async runCycle(): Promise<void> {
    const { random } = this.context;
    const triggerCount = Math.min(
      random.drawInteger(MIN_TRIGGERS_PER_CYCLE, SENSOR_COUNT),
      this.remainingTriggerCount,
    );
    const models = random.drawSample(this.models, triggerCount);
    this.remainingTriggerCount -= triggerCount;
    for (const model of models) {
      await this.reportWet(model);
      // Broker and hub deliver at least once, but in order: when the server shows this last dry
      // report, no repeat of an earlier report is still to come.
      if (model === models.at(-1)) await this.waitForTriggers(models);
      await this.reportLeakState(model, false);
    }
    const alarms = await waitForOpenAlarms(this.context.home, 'every leak has cleared', (open) =>
      open.every(({ type, clearedAt }) => type !== 'leak' || clearedAt),
    );
    await this.context.home.bridge.saveBroker();
    for (const model of this.models) {
      if (!models.includes(model)) this.verifyUnchanged(model, alarms);
    }
    await Promise.all(models.map((model) => this.answerAlarm(model, alarms)));
  }

  async verifyOutcome(): Promise<void> {
    const { home, stack } = this.context;
    const alarms = await listAllAlarms(home);
    const openAlarms = alarms.filter(({ resolvedAt }) => !resolvedAt);
    for (const model of this.models) {
      const { sensor, alarmIds } = model;
      const storedIds = alarms.filter(({ deviceId }) => deviceId === sensor.id).map(({ id }) => id);
      expect(new Set(storedIds), `alarms of ${sensor.name}`).toEqual(alarmIds);
      this.verifyUnchanged(model, openAlarms);
      for (const channel of ['push', 'email'] as const) {
        const countMessages = () => listDistinctMessages(stack, channel, sensor.name).length;
        await expect
          .poll(countMessages, `${channel} messages for ${sensor.name}`)
          .toBeGreaterThanOrEqual(alarmIds.size);
      }
    }
  }

  private async reportWet(model: SensorModel): Promise<void> {
    // Opened without a report, so that a closure which was confirmed earlier does not count.
    this.valve.state.state = 'ON';
    this.context.injector.recordTrigger(this.context.home);
    await this.reportLeakState(model, true);
  }

  private async reportLeakState({ sensor }: SensorModel, isWet: boolean): Promise<void> {
    const { home, random } = this.context;
    await home.bridge.reportStateDurably(sensor, { water_leak: isWet });
    await setTimeout(random.drawInteger(0, MAX_REPORT_INTERVAL_MS));
  }

  private async waitForTriggers(models: SensorModel[]): Promise<void> {
    await waitForOpenAlarms(this.context.home, 'every leak trigger has an alarm', (alarms) =>
      models.every((model) => findTriggeredAlarm(alarms, model)?.shutoff?.status === 'closed'),
    );
    expect(this.valve.state, 'the valve that the server shows as closed').toEqual({ state: 'OFF' });
  }

  private verifyUnchanged({ sensor, openAlarm }: SensorModel, alarms: Alarm[]): void {
    const expected = openAlarm ? [{ triggerId: openAlarm.triggerId, state: 'acknowledged' }] : [];
    const actual = alarms.filter(({ deviceId }) => deviceId === sensor.id);
    expect(actual, `open alarms of ${sensor.name} without a trigger`).toMatchObject(expected);
  }

  private async answerAlarm(model: SensorModel, alarms: Alarm[]): Promise<void> {
    const { home, random, recordSample } = this.context;
    const { sensor, openAlarm, alarmIds } = model;
    const alarm = findTriggeredAlarm(alarms, model);
    if (!alarm) throw new Error(`The alarm of ${sensor.name} disappeared`);
    const actual = alarms.filter(({ deviceId }) => deviceId === sensor.id);
    expect(actual, `open alarms of ${sensor.name}`).toMatchObject([
      { id: (openAlarm ?? alarm).id, type: 'leak', state: 'active' },
    ]);
    recordSample(openAlarm ? 'leak alarm reactivated' : 'leak alarm opened');
    alarmIds.add(alarm.id);
    // Resolving cancels a notification that is still pending.
    const shouldResolve = random.drawInteger(0, 3) > 0 && this.hasPush(model, alarm);
    model.openAlarm = shouldResolve ? undefined : alarm;
    await sendAlarmAction(home, alarm, shouldResolve ? 'resolve' : 'acknowledge');
  }

  private hasPush({ sensor }: SensorModel, alarm: Alarm): boolean {
    const pushes = listDistinctMessages(this.context.stack, 'push', sensor.name);
    return pushes.some(({ payload }) => JSON.stringify(payload).includes(alarm.id));
  }
}

export async function createLeakWorkload(context: WorkloadContext, triggerCount: number) {
  const valve = await context.home.installDevice('valve');
  const sensors = await installDevices(context.home, 'leakSensor', SENSOR_COUNT);
  return new LeakWorkload(context, valve, sensors, triggerCount);
}
