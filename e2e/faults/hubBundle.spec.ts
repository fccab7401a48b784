import path from 'node:path';
import { expect } from '@playwright/test';
import { readBody } from '../../dev/stack/api/apiClient';
import { HUB_DIRECTORY } from '../../dev/stack/paths';
import { TSX_ARGUMENTS } from '../../dev/stack/processes/devEntry';
import { NodeProcess } from '../../dev/stack/processes/nodeProcess';
import type { ProductionStack } from '../../dev/stack/production/productionStack';
import { SimulatedHomeClient } from '../../dev/stack/simulator/simulatedHomeClient';
import { test } from './support/fixtures';

async function startSimulator(stack: ProductionStack): Promise<SimulatedHomeClient> {
  const simulatorProcess = new NodeProcess({
    name: 'simulator',
    cwd: HUB_DIRECTORY,
    entryPath: path.join(HUB_DIRECTORY, 'dev/simulatorMain.ts'),
    execArgv: TSX_ARGUMENTS,
    environment: {},
    writeLog: stack.writeLog,
  });
  stack.addCleanup(() => simulatorProcess.stopProcess());
  const { url } = await simulatorProcess.waitForMessage<{ url: string }>('ready');
  const simulator = new SimulatedHomeClient(url, 'garage');
  await simulator.createHome();
  return simulator;
}

// The bundle imports ocpp-rpc on demand, and Node resolves its exports unlike Vitest and tsx.
test("the hub's bundle pairs and pauses an OCPP charger", async ({ stack, server, home }) => {
  const { api, params } = home.client;
  const simulator = await startSimulator(stack);
  const phone = await stack.connectPhone(server, home.admin);
  const body = { type: 'evCharger' } as const;
  const { ocpp } = await readBody(api.POST('/homes/{id}/pairing', { params, body }));
  const { externalId } = await simulator.connectCharger(ocpp!);
  const charger = await home.client.addDevice({ ...body, externalId, name: 'Car charger' });
  await expect.poll(() => simulator.getPhysicalState(charger)).toMatchObject({ isCharging: true });

  const commandId = phone.sendCommand({
    deviceId: charger.id,
    command: 'setPowerState',
    value: false,
  });

  expect(await phone.waitForResult(commandId)).toMatchObject({ status: 'done' });
  expect(await simulator.getPhysicalState(charger)).toMatchObject({ isCharging: false });
});
