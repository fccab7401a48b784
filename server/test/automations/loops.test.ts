import { describe, expect, it } from 'vitest';
import { findLoop } from '../../src/modules/automations/loops.js';
import { addDevice, addRoom, startHome } from '../support/builders.js';
import { addAutomation, listAutomations, postAutomation } from './automationHome.js';

function buildFan(roomId, hasLevels = true) {
  return { id: `${roomId}Fan`, type: 'ventilation', roomId, capabilities: { hasLevels } };
}

function buildCo2Rule(name, roomId, fan, level = 0) {
  return {
    name,
    trigger: { kind: 'co2Above', params: { ppm: 1000, roomId } },
    actions: [{ deviceId: fan.id, command: 'setLevel', value: level }],
  };
}

/** Each rule lowers the fan in the room that the other one watches. */
async function buildOpposingRules(home) {
  const bedroomFan = await addDevice(home, 'ventilation', {
    roomId: (await addRoom(home, 'Bedroom')).id,
  });
  const officeFan = await addDevice(home, 'ventilation', {
    roomId: (await addRoom(home, 'Office')).id,
  });
  return [
    buildCo2Rule('First', bedroomFan.roomId, officeFan),
    buildCo2Rule('Second', officeFan.roomId, bedroomFan),
  ];
}

describe('findLoop', () => {
  const [bedroomFan, officeFan, kitchenFan] = ['bedroom', 'office', 'kitchen'].map((id) =>
    buildFan(id),
  );

  it.each([
    ["lowers its room's fan", true, 'bedroom', 1, [bedroomFan, officeFan]],
    ["sets its room's fan to the normal level", false, 'bedroom', 2, [bedroomFan, officeFan]],
    ['turns on a fan with no levels', false, 'bedroom', 1, [buildFan('bedroom', false)]],
    ['lowers the fan of another room', false, 'bedroom', 0, [officeFan, bedroomFan]],
    ["lowers the home's only fan", true, 'bedroom', 0, [officeFan]],
    ['lowers a fan with no room', true, 'bedroom', 0, [buildFan(null), bedroomFan]],
    ['watches all rooms and lowers a fan', true, undefined, 0, [officeFan, bedroomFan]],
  ])('a CO₂ rule that %s is a loop: %s', (_, isLoop, roomId, level, fans) => {
    const rule = buildCo2Rule('Rule', roomId, fans[0], level);

    expect(findLoop(rule, [], fans)).toEqual(isLoop ? [rule] : undefined);
  });

  it('ignores a cycle that the rule leads into but is not part of', () => {
    const otherRules = [
      buildCo2Rule('First', 'bedroom', officeFan),
      buildCo2Rule('Second', 'office', bedroomFan),
    ];
    const rule = buildCo2Rule('Rule', 'kitchen', bedroomFan);

    expect(findLoop(rule, otherRules, [bedroomFan, officeFan, kitchenFan])).toBeUndefined();
  });
});

describe('automation loops', () => {
  it('refuses a loop through two rules and names both', async () => {
    const { home } = await startHome();
    const [firstRule, secondRule] = await buildOpposingRules(home);
    await addAutomation(home, firstRule);

    const { body } = await postAutomation(home, secondRule);

    expect(body).toMatchObject({ code: 'automationLoop', names: ['Second', 'First'] });
    expect(await listAutomations(home)).toHaveLength(1);
  });

  it('refuses to enable a rule that would close a loop', async () => {
    const { home, api } = await startHome();
    const [firstRule, secondRule] = await buildOpposingRules(home);
    const { path } = await addAutomation(home, { ...firstRule, enabled: false });
    await addAutomation(home, secondRule);

    expect((await api.patch(path, { enabled: true })).body.names).toEqual(['First', 'Second']);
  });
});
