import { describe, expect, it } from 'vitest';
import { readBody } from '../support/apiClient.js';
import { addDevice, addRoom, startHome } from '../support/builders.js';
import {
  addAutomation,
  buildOffAction,
  listAutomations,
  listHubAutomations,
} from './automationHome.js';

/** "Lamp" acts on the lamp alone, and "All lights" on the lamp and the ceiling light. */
async function startHomeWithLights() {
  const { home, api } = await startHome();
  const lamp = await addDevice(home, 'light');
  const ceilingAction = buildOffAction(await addDevice(home, 'light'));
  const lampAutomation = await addAutomation(home, {
    name: 'Lamp',
    actions: [buildOffAction(lamp)],
  });
  await addAutomation(home, { name: 'All lights', actions: [buildOffAction(lamp), ceilingAction] });
  return { home, api, lampPath: `${home.path}/devices/${lamp.id}`, lampAutomation, ceilingAction };
}

describe('automations on device and room removal', () => {
  it('lists only the affected automations beforehand', async () => {
    const { home, api, lampPath, ceilingAction } = await startHomeWithLights();
    await addAutomation(home, { name: 'Ceiling', actions: [ceilingAction] });

    expect((await api.get(`${lampPath}/removal-impact`)).body.automations).toMatchObject([
      { name: 'Lamp', willBeDisabled: true },
      { name: 'All lights', willBeDisabled: false },
    ]);
  });

  it('deletes the actions of the device, and disables an automation left with none', async () => {
    const { home, api, lampPath, ceilingAction } = await startHomeWithLights();

    await readBody(api.delete(lampPath));

    expect(await listAutomations(home)).toMatchObject([
      { enabled: false, disabledReason: 'actionsRemoved', actions: [] },
      { enabled: true, disabledReason: null, actions: [ceilingAction] },
    ]);
    expect(listHubAutomations(home)).toMatchObject([{ actions: [ceilingAction] }]);
  });

  it('enables such an automation only with a new action', async () => {
    const { api, lampPath, lampAutomation, ceilingAction } = await startHomeWithLights();
    await readBody(api.delete(lampPath));

    const refusal = await api.patch(lampAutomation.path, { enabled: true });
    const update = await api.patch(lampAutomation.path, {
      enabled: true,
      actions: [ceilingAction],
    });

    expect(refusal.body.errors).toMatchObject([{ field: 'actions', code: 'tooFew' }]);
    expect(update.body).toMatchObject({ enabled: true, disabledReason: null });
  });

  it.each([
    ['motion', 'roomId', 'rooms', (home) => addRoom(home)],
    ['doorUnlocked', 'deviceId', 'devices', (home) => addDevice(home, 'lock')],
  ])(
    'disables a %s automation whose %s is removed',
    async (kind, parameter, resource, addSource) => {
      const { home, api } = await startHome();
      const { id } = await addSource(home);
      const actions = [buildOffAction(await addDevice(home, 'light'))];
      await addAutomation(home, { trigger: { kind, params: { [parameter]: id } }, actions });

      await readBody(api.delete(`${home.path}/${resource}/${id}`));

      expect(await listAutomations(home)).toMatchObject([
        { enabled: false, disabledReason: 'triggerRemoved', actions },
      ]);
      expect(listHubAutomations(home)).toEqual([]);
    },
  );
});
