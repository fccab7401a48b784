import { expect } from '@playwright/test';
import { startProductionHome } from '../../dev/stack/production/productionHome';
import { MINUTE_MS, SECOND_MS } from '../../dev/stack/time';
import { FaultInjector } from './support/faultInjector';
import { createFaultLists } from './support/faults';
import { test } from './support/fixtures';
import { listAllAlarms } from './support/observations';
import { SampleLog } from './support/sampleLog';
import { SeededRandom } from './support/seededRandom';
import { createCommandWorkload } from './workloads/commandWorkload';
import { createLeakWorkload } from './workloads/leakWorkload';
import { createRelockWorkload } from './workloads/relockWorkload';
import { createSmokeWorkload } from './workloads/smokeWorkload';
import type { Workload, WorkloadContext } from './workloads/workload';

const HOME_COUNT = 5;
/** Leak triggers. Smoke alarms, unlocks and commands run beside them for as long as they last. */
const ALARM_COUNT = readIntegerVariable('ALARM_COUNT', 1000);
const SEED = readIntegerVariable('SEED', 1);

function readIntegerVariable(name: string, defaultValue: number): number {
  const text = process.env[name]?.trim() || String(defaultValue);
  if (/^\d+$/.test(text)) return Number(text);
  throw new Error(`${name} must be a non-negative integer, received "${text}"`);
}

async function prepareWorkloads(context: WorkloadContext, triggerCount: number) {
  const createContext = () => ({ ...context, random: context.random.createChild() });
  const leaks = await createLeakWorkload(createContext(), triggerCount);
  const workloads = [
    leaks,
    await createSmokeWorkload(createContext()),
    await createRelockWorkload(createContext()),
    await createCommandWorkload(createContext()),
  ];

  async function repeatCycles(workload: Workload): Promise<void> {
    do await context.injector.superviseCycle(workload.runCycle(), workload.cycleDurationMs);
    while (leaks.remainingTriggerCount > 0);
  }

  return {
    runWorkloads: () => Promise.all(workloads.map(repeatCycles)),
    verifyOutcomes: () => Promise.all(workloads.map((workload) => workload.verifyOutcome())),
  };
}

test(`loses none of ${ALARM_COUNT} alarms under random faults (seed ${SEED})`, async ({
  stack,
}) => {
  test.setTimeout(15 * MINUTE_MS + ALARM_COUNT * 2 * SECOND_MS);
  const mysql = await stack.startMysql();
  const server = await stack.startServer();
  const homes = await Promise.all(
    Array.from({ length: HOME_COUNT }, () => startProductionHome(stack, server)),
  );
  const faultLists = createFaultLists(stack, { server, mysql }, homes);
  const injector = new FaultInjector(faultLists, new SeededRandom(`${SEED}`), stack.writeLog);
  const samples = new SampleLog();
  const runs = await Promise.all(
    homes.map(async (home, index) => {
      const phone = await stack.connectPhone(server, home.admin);
      const random = new SeededRandom(`${SEED}/home ${index}`);
      const context = { stack, home, phone, injector, random, recordSample: samples.recordSample };
      return prepareWorkloads(context, Math.floor((ALARM_COUNT + index) / HOME_COUNT));
    }),
  );

  await injector.injectFaultsDuring(Promise.all(runs.map((run) => run.runWorkloads())));

  for (const run of runs) await run.verifyOutcomes();
  const alarms = (await Promise.all(homes.map(listAllAlarms))).flat();
  expect(alarms.filter(({ type }) => type !== 'leak' && type !== 'smoke')).toEqual([]);
  console.table(injector.statistics);
  console.table(samples.createSummary());
});
