import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { parseInput } from '../../src/http/validation.js';
import { AutomationInputSchema } from '../../src/modules/automations/schemas.js';
import { automations } from '../../src/modules/automations/tables.js';
import { addDevice, addRoom, createHome, startHome } from '../support/builders.js';
import { buildOffAction, GOOD_NIGHT, listAutomations, postAutomation } from './automationHome.js';

const ACTION = buildOffAction({ id: randomUUID() });
const INPUT = { name: 'Bedtime', enabled: true, trigger: GOOD_NIGHT, actions: [ACTION] };

async function listErrors(home, fields) {
  const { body } = await postAutomation(home, fields);
  return body.errors.map(({ field, code }) => `${field} ${code}`);
}

describe('automation validation', () => {
  it('refuses an automation with no action and saves nothing', async () => {
    const { home } = await startHome();

    expect(await listErrors(home, { actions: [] })).toEqual(['actions tooFew']);
    expect(await listAutomations(home)).toEqual([]);
  });

  it.each([
    ['trigger is required', { trigger: undefined }],
    [
      'trigger.params.ppm must be between 400 and 5000, received 399',
      { trigger: { kind: 'co2Above', params: { ppm: 399 } } },
    ],
    [
      'trigger.params.ppm must be between 400 and 5000, received 5001',
      { trigger: { kind: 'co2Above', params: { ppm: '5 001' } } },
    ],
    [
      'actions.0.value must be between 5 and 30',
      { actions: [{ ...ACTION, command: 'setSetpoint', value: 31 }] },
    ],
    ['actions must have a length of at most 50', { actions: Array(51).fill(ACTION) }],
  ])('reports that %s', (expectedMessage, fields) => {
    expect(() => parseInput(AutomationInputSchema, { ...INPUT, ...fields })).toThrow(
      expectedMessage,
    );
  });

  it('refuses to unlock a door or open a valve', async () => {
    const { home } = await startHome();
    const actions = [
      { deviceId: (await addDevice(home, 'lock')).id, command: 'unlockDoor' },
      { deviceId: (await addDevice(home, 'valve')).id, command: 'openValve' },
    ];

    expect(await listErrors(home, { actions })).toEqual([
      'actions.0.command commandForbidden',
      'actions.1.command commandForbidden',
    ]);
  });

  it('refuses a trigger, a command or a value that does not fit the device', async () => {
    const { home } = await startHome();
    const fan = await addDevice(home, 'ventilation');
    const trigger = { kind: 'doorUnlocked', params: { deviceId: fan.id } };
    const actions = [buildOffAction(fan), { deviceId: fan.id, command: 'setLevel', value: 5 }];

    expect(await listErrors(home, { trigger, actions })).toEqual([
      'trigger.params.deviceId unknownDevice',
      'actions.0.command commandUnsupported',
      'actions.1.value outOfRange',
    ]);
  });

  it('refuses a room or a device of another home', async () => {
    const { server, home } = await startHome();
    const otherHome = await createHome(server);
    const trigger = { kind: 'motion', params: { roomId: (await addRoom(otherHome)).id } };
    const actions = [buildOffAction(await addDevice(otherHome, 'light'))];

    expect(await listErrors(home, { trigger, actions })).toEqual([
      'trigger.params.roomId unknownRoom',
      'actions.0.deviceId unknownDevice',
    ]);
  });

  it('refuses more than 100 automations', async () => {
    const { server, home } = await startHome();
    const rows = Array.from({ length: 100 }, () => ({
      ...INPUT,
      id: randomUUID(),
      homeId: home.id,
    }));
    await server.context.db.insert(automations).values(rows);

    expect((await postAutomation(home, INPUT)).body).toMatchObject({
      code: 'limitExceeded',
      limit: 100,
    });
  });
});
