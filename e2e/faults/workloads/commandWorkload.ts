import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { SECOND_MS } from '../../../dev/stack/time';
import type { Workload, WorkloadContext } from './workload';

const COMMAND_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_COMMAND_INTERVAL_MS = 4 * SECOND_MS;
/** 5.00 °C to 29.99 °C, in hundredths. */
const SETPOINTS = { min: 500, count: 2500 };

interface SentCommand {
  commandId: string;
  setpoint: number;
  sentAtMs: number;
  /** The command's age each time that the device received it. */
  executionAgesMs: number[];
}

/** No command may run twice or after it has expired. Its setpoint identifies it at the device. */
export async function createCommandWorkload(context: WorkloadContext): Promise<Workload> {
  const { home, phone, random, recordSample } = context;
  const thermostat = await home.installDevice('thermostat');
  const commands: SentCommand[] = [];

  home.bridge.on('command', (_device, { setpoint }) => {
    const command = commands.findLast((sent) => sent.setpoint === setpoint);
    command?.executionAgesMs.push(performance.now() - command.sentAtMs);
  });

  function isExpired({ commandId }: SentCommand): boolean {
    return phone.findResult(commandId)?.reason === 'expired';
  }

  function isViolation(command: SentCommand): boolean {
    const { executionAgesMs } = command;
    return (
      executionAgesMs.length > (isExpired(command) ? 0 : 1) ||
      executionAgesMs.some((ageMs) => ageMs > COMMAND_TIMEOUT_MS)
    );
  }

  return {
    cycleDurationMs: MAX_COMMAND_INTERVAL_MS,
    async runCycle() {
      const setpoint = (SETPOINTS.min + (commands.length % SETPOINTS.count)) / 100;
      const commandId = phone.sendCommand({
        deviceId: thermostat.id,
        command: 'setSetpoint',
        value: setpoint,
      });
      commands.push({ commandId, setpoint, sentAtMs: performance.now(), executionAgesMs: [] });
      await setTimeout(random.drawInteger(0, MAX_COMMAND_INTERVAL_MS));
    },
    verifyOutcome() {
      for (const command of commands) {
        const [ageMs] = command.executionAgesMs;
        if (ageMs !== undefined) recordSample('command executed, age', ageMs);
        else
          recordSample(isExpired(command) ? 'command refused as expired' : 'command not delivered');
      }
      expect(commands.filter(isViolation)).toEqual([]);
      const executionCount = commands.flatMap((command) => command.executionAgesMs).length;
      expect(executionCount).toBeGreaterThan(0);
      expect(executionCount, 'identified commands').toBe(thermostat.receivedCommands.length);
    },
  };
}
