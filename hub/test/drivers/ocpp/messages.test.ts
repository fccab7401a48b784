import { describe, expect, it } from 'vitest';
import { POLL_OPTIONS } from '../../support/waitUntil.js';
import { pairBareClient } from '../support/chargerHarness.js';

const timestamp = '2026-01-14T12:00:00.000Z';
const POWER = 'Power.Active.Import';
const CURRENT = 'Current.Import';

function buildStatus(status: string, connectorId = 1) {
  return { connectorId, errorCode: 'NoError', status };
}

function buildMeterValues(sampledValue: readonly object[]) {
  return { connectorId: 1, meterValue: [{ timestamp, sampledValue }] };
}

function buildPhaseSamples(measurand: string, value: string) {
  return ['L1', 'L2', 'L3'].map((phase) => ({ measurand, phase, value }));
}

describe('calls from a charger', () => {
  const accepted = { idTagInfo: { status: 'Accepted' } };

  it.each([
    [
      'BootNotification',
      { chargePointVendor: 'Acme', chargePointModel: 'X1' },
      { status: 'Accepted' },
    ],
    ['Heartbeat', {}, { currentTime: timestamp }],
    ['Authorize', { idTag: 'tag' }, accepted],
    ['StartTransaction', { connectorId: 1, idTag: 'tag', meterStart: 0, timestamp }, accepted],
    ['StopTransaction', { transactionId: 7, meterStop: 0, timestamp }, accepted],
    ['DataTransfer', { vendorId: 'acme' }, { status: 'UnknownVendorId' }],
  ])('answers %s within its schema', async (method, parameters, expectedResponse) => {
    const { client } = await pairBareClient();

    expect(await client.call(method, parameters)).toMatchObject(expectedResponse);
  });

  it('answers an unknown method with NotImplemented', async () => {
    const { client } = await pairBareClient({ isStrict: false });

    await expect(client.call('Teleport', {})).rejects.toMatchObject({
      rpcErrorCode: 'NotImplemented',
    });
  });

  it.each([
    ['a total in kW', [{ measurand: POWER, value: '7.2', unit: 'kW' }], 7200],
    ['power per phase', buildPhaseSamples(POWER, '1000'), 3000],
    [
      'a total beside its phases',
      [...buildPhaseSamples(POWER, '1000'), { measurand: POWER, value: '3000' }],
      3000,
    ],
    [
      'current only',
      [...buildPhaseSamples(CURRENT, '10'), { measurand: CURRENT, phase: 'N', value: '5' }],
      6900,
    ],
    ['an energy register only', [{ value: '12345' }], null],
    ['a negative power', [{ measurand: POWER, value: '-1' }], null],
    ['an empty value', [{ measurand: POWER, value: '' }], null],
  ])('reads the power from %s', async (_name, samples, expectedPowerW) => {
    const { harness, client, device } = await pairBareClient();
    await client.call('StatusNotification', buildStatus('Charging'));

    await client.call('MeterValues', buildMeterValues(samples));

    expect(harness.listener.getState(device).powerW).toBe(expectedPowerW);
  });

  it('reports a charger that stays in status Charging with no power as not charging', async () => {
    const { harness, client, device } = await pairBareClient();
    await client.call('StatusNotification', buildStatus('Charging'));

    await client.call('MeterValues', buildMeterValues([{ measurand: POWER, value: '4' }]));

    expect(harness.listener.getState(device).charging).toBe(false);
  });

  it('does not take the status of the whole charger for that of the connector', async () => {
    const { harness, client, device } = await pairBareClient();
    await client.call('StatusNotification', buildStatus('Charging'));

    await client.call('StatusNotification', buildStatus('Available', 0));

    expect(harness.listener.getState(device).pluggedIn).toBe(true);
  });

  it('reports a fault', async () => {
    const { harness, client, device } = await pairBareClient();

    await client.call('StatusNotification', buildStatus('Faulted'));

    expect(harness.listener.getLastReport(device)?.health).toEqual({ hasFault: true });
  });

  it('reports no limit for a charger that refuses every profile', async () => {
    const { harness, client, device } = await pairBareClient();
    await expect.poll(() => harness.logger.warn, POLL_OPTIONS).toHaveBeenCalled();

    await client.call('StatusNotification', buildStatus('Available'));

    expect(harness.listener.getState(device)).toMatchObject({ on: null, currentA: null });
  });

  it('scales a limit in watts by the phases that the car uses', async () => {
    const { harness, client, device } = await pairBareClient();
    const limitsW: number[] = [];
    client.handle('SetChargingProfile', async ({ params }) => {
      const { chargingRateUnit, chargingSchedulePeriod } =
        params!.csChargingProfiles.chargingSchedule;
      if (chargingRateUnit === 'W') limitsW.push(chargingSchedulePeriod[0].limit);
      return { status: chargingRateUnit === 'W' ? 'Accepted' : 'Rejected' };
    });
    await client.call('MeterValues', buildMeterValues(buildPhaseSamples(CURRENT, '16')));

    await harness.sendCommand(device, { command: 'setChargeCurrent', value: 10 });

    await expect.poll(() => limitsW, POLL_OPTIONS).toContain(6900);
  });
});
