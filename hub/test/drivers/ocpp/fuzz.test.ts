import { once } from 'node:events';
import { connect } from 'node:net';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pairBareClient } from '../support/chargerHarness.js';

const SAMPLING = { seed: 16, numRuns: 400 };
const METHODS = [
  'BootNotification',
  'StatusNotification',
  'StartTransaction',
  'StopTransaction',
  'MeterValues',
  'constructor',
];

const anyValue = fc.jsonValue({ maxDepth: 2 });
const sample = fc.record({
  value: fc.oneof(fc.double().map(String), fc.string(), fc.integer()),
  measurand: fc.constantFrom('Power.Active.Import', 'Current.Import'),
  phase: fc.constantFrom('L1', 'N', undefined),
  unit: fc.constantFrom('W', 'kW', 'Celcius'),
});
const plausibleParameters = fc.record({
  connectorId: fc.constantFrom(1, 1, 0, -1, '1'),
  status: fc.oneof(fc.constant('Charging'), anyValue),
  transactionId: fc.oneof(fc.integer(), anyValue),
  chargePointVendor: anyValue,
  meterValue: fc.array(fc.record({ sampledValue: fc.array(sample) }), { maxLength: 2 }),
});
const frame = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc
    .tuple(fc.constantFrom(2, 3, 4, 9), anyValue, anyValue, anyValue)
    .map((parts) => JSON.stringify(parts)),
  fc
    .tuple(
      fc.constant(2),
      fc.uuid(),
      fc.constantFrom(...METHODS),
      fc.oneof(anyValue, plausibleParameters, plausibleParameters),
    )
    .map((parts) => JSON.stringify(parts)),
);

describe('malformed OCPP input', () => {
  it('survives arbitrary frames and reports only plausible power', async () => {
    const { harness, client } = await pairBareClient({ isStrict: false });

    for (const text of fc.sample(frame, SAMPLING)) client.sendRaw(text);

    expect(await client.call('Heartbeat', {})).toHaveProperty('currentTime');
    const powerValues = harness.listener.reports.map(
      ({ state }) => ('powerW' in state && state.powerW) ?? 0,
    );
    expect(
      powerValues.filter((powerW) => !(Number(powerW) >= 0 && Number(powerW) <= 25_000)),
    ).toEqual([]);
  });

  it('closes a connection that sends an oversized frame', async () => {
    const { client } = await pairBareClient();

    client.sendRaw('x'.repeat(300 * 1024));

    expect(await once(client, 'close')).toMatchObject([{ code: 1009 }]);
  });

  it('survives an upgrade request with a malformed URL', async () => {
    const { client, credentials } = await pairBareClient();
    const socket = connect(Number(new URL(credentials.url).port), '127.0.0.1').resume();

    socket.write(
      'GET /ocpp/%E0%A4%A HTTP/1.1\r\nHost: hub\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    );
    await once(socket, 'close');

    expect(await client.call('Heartbeat', {})).toHaveProperty('currentTime');
  });
});
