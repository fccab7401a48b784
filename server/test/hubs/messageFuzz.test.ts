/** Valid hub messages with one field replaced, which get further than arbitrary JSON does. */
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDevice, startHome } from '../support/builders.js';

const SAMPLING = { seed: 1, numRuns: 100 };
const EXTREME_VALUES = [
  ...[null, {}, [], true, -1e300, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300],
  ...['', '\u0000', '\ud800', "'; --", 'x'.repeat(1000)],
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:00:00.000Z'],
];

/** Returns one copy of `value` for each pair of a leaf field and an extreme value. */
function listMutations(value) {
  if (typeof value !== 'object' || value === null) return EXTREME_VALUES;
  return Object.entries(value).flatMap(([key, field]) =>
    listMutations(field).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
}

function sampleMutations(messages) {
  return fc.sample(fc.constantFrom(...messages.flatMap(listMutations)), SAMPLING);
}

function buildEventFields(deviceId) {
  const [start, end] = ['2027-01-11T08:00:00.000Z', '2027-01-11T09:00:00.000Z'];
  const command = { command: 'setSetpoint', value: 20, source: 'app', status: 'done' };
  const commandOrigin = { commandId: randomUUID(), userId: null, automationId: null };
  return [
    { type: 'alarmTriggered', alarmType: 'frost', deviceId, clearedForMs: 0 },
    { type: 'alarmCleared', alarmType: 'frost', deviceId },
    { type: 'commandFinished', deviceId, ...command, ...commandOrigin, reason: null },
    { type: 'valveTestFinished', deviceId, outcome: 'passed', travelTimeMs: 2000 },
    { type: 'readingsRecorded', readings: [{ hourStart: start, kWh: 1, isEstimated: false }] },
    { type: 'loadRan', deviceId, start, end },
  ].map((fields) => ({ ...fields, occurredAt: end }));
}

describe('a hub message with an extreme field', () => {
  it('is acknowledged if it is an event, so that it cannot block the outbox', async () => {
    const { home, hub } = await startHome();
    const { id } = await addDevice(home, 'thermostat');

    for (const fields of sampleMutations(buildEventFields(id))) {
      const event = hub.buildEvent(fields);
      const response = await hub.socket.emitWithAck('hub:events', { events: [event] });
      expect.soft(response, JSON.stringify(event)).toEqual({ eventIds: [event.id] });
    }
  });

  it('does not fail the batch if it is a device report', async () => {
    const { home, hub } = await startHome();
    const device = await addDevice(home, 'airSensor');
    const report = hub.buildReport(device, { co2: 600, humidity: 40, tempC: 21 });

    for (const mutation of sampleMutations([report])) {
      const response = await hub.socket.emitWithAck('hub:state', { devices: [mutation] });
      expect.soft(response, JSON.stringify(mutation)).toEqual({ isStored: true });
    }
  });
});
