import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { buildHomeConfig } from '../support/homeConfig.js';
import {
  dryAndResolveLeak,
  listTriggers,
  OPEN_WITH_OVERRIDE,
  resolveTriggers,
  setAway,
  startWaterHome,
} from './safetyFixtures.js';

const SEED = 20_260_114;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);

/** Drives a home, and tracks from the outside whether the hub may open its valve. */
class ValveScenario {
  private isAlarmOpen = false;
  private isAwaitingUserAfterLeak = false;
  private isOpenRequested = false;

  constructor(private readonly home: Awaited<ReturnType<typeof startScenarioHome>>) {}

  async runStep(step: Step) {
    const { harness, valve } = this.home;
    const initialCommandCount = valve.receivedCommands.length;
    this.isOpenRequested = false;
    await this[step]();
    await harness.flushTraffic();

    const mayOpen = this.isOpenRequested || !(this.isAlarmOpen || this.isAwaitingUserAfterLeak);
    const commands = valve.receivedCommands.slice(initialCommandCount);
    if (!mayOpen) expect(commands).not.toContainEqual({ state: 'ON' });
  }

  reportWet() {
    this.isAlarmOpen = true;
    if (!this.home.sensor.state.isWet) this.isAwaitingUserAfterLeak = true;
    this.home.sensor.runAction('setWet', true);
  }

  reportDry() {
    this.home.sensor.runAction('setWet', false);
  }

  async resolveLatestTrigger() {
    await dryAndResolveLeak(this.home.harness, this.home.sensor);
    this.isAlarmOpen = false;
  }

  resolveOutdatedTrigger() {
    return resolveTriggers(
      this.home.harness,
      listTriggers(this.home.harness, 'leak').slice(-2, -1),
    );
  }

  /** A whole leak within one step, so that it fits into a valve test. */
  async raiseAndResolveLeak() {
    this.reportWet();
    await this.resolveLatestTrigger();
  }

  openFromApp() {
    if (!this.isAlarmOpen) this.recordOpenRequest();
    return this.home.harness.sendCommand(this.home.valve, { command: 'openValve' });
  }

  openWithOverride() {
    this.recordOpenRequest();
    return this.home.harness.sendCommand(this.home.valve, OPEN_WITH_OVERRIDE);
  }

  openFromBuildingSystem() {
    if (!this.isAlarmOpen) this.recordOpenRequest();
    for (const isOn of [true, false]) this.home.ioModule.runAction('setInput1', isOn);
  }

  closeFromApp() {
    return this.home.harness.sendCommand(this.home.valve, { command: 'closeValve' });
  }

  startValveTest() {
    return this.home.harness.sendRequest('startValveTest', { deviceId: this.home.valve.id });
  }

  /** The weekly test is due in the hour in which the scenario starts. */
  skipToWeeklyTest() {
    this.home.harness.clock.shiftWallClock(7 * 24 * HOUR_MS);
    return this.home.harness.advanceTime(MINUTE_MS);
  }

  startAway() {
    return setAway(this.home.harness, true);
  }

  endAway() {
    return setAway(this.home.harness, false);
  }

  restartHub() {
    return this.home.harness.restartHub();
  }

  async reportWetDuringRestart() {
    await this.home.harness.stopHub();
    this.reportWet();
    await this.home.harness.restartHub(VALVE_TRAVEL_MS);
  }

  advanceHalfTravel() {
    return this.home.harness.advanceTime(VALVE_TRAVEL_MS / 2);
  }

  advancePastRetry() {
    return this.home.harness.advanceTime(6 * SECOND_MS);
  }

  private recordOpenRequest() {
    this.isOpenRequested = true;
    this.isAwaitingUserAfterLeak = false;
  }
}

type Step = Exclude<keyof ValveScenario, 'runStep'>;

const STEP_WEIGHTS: Record<Step, number> = {
  reportWet: 1,
  reportDry: 1,
  resolveLatestTrigger: 2,
  resolveOutdatedTrigger: 1,
  raiseAndResolveLeak: 3,
  openFromApp: 2,
  openWithOverride: 1,
  openFromBuildingSystem: 2,
  closeFromApp: 1,
  startValveTest: 3,
  skipToWeeklyTest: 1,
  startAway: 3,
  endAway: 3,
  restartHub: 2,
  reportWetDuringRestart: 1,
  advanceHalfTravel: 2,
  advancePastRetry: 3,
};

async function startScenarioHome() {
  const { away } = buildHomeConfig().protection;
  const home = await startWaterHome({
    startTime: '2026-01-14T02:00:00Z',
    home: {
      buildingPermissions: { valveCmd: true, silenceCmd: true, statusRead: true },
      protection: { away, valveTest: { enabled: true, weekday: 3, hour: 3 } },
    },
  });
  return { ...home, ioModule: await home.harness.addDevice('ioModule', 'ioModule') };
}

describe('valve safety', () => {
  it(
    'never opens during an open leak alarm without an override, nor by itself after one',
    async () => {
      const weightedSteps = Object.entries(STEP_WEIGHTS).map(([step, weight]) => ({
        arbitrary: fc.constant(step as Step),
        weight,
      }));
      const arbitrarySteps = fc.array(fc.oneof(...weightedSteps), { maxLength: 50, size: 'max' });

      await fc.assert(
        fc.asyncProperty(arbitrarySteps, async (steps) => {
          const home = await startScenarioHome();
          const scenario = new ValveScenario(home);
          for (const step of steps) await scenario.runStep(step);
          expect(home.harness.logger.error).not.toHaveBeenCalled();
          await home.harness.stopAll();
        }),
        { seed: SEED, numRuns: RUN_COUNT },
      );
    },
    RUN_COUNT * 5000,
  );
});
