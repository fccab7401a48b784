import { describe, expect, it } from 'vitest';
import { startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { listUnits, startBuilding } from '../support/associations.js';
import { startHome } from '../support/builders.js';

describe('homes', () => {
  it('lists each home with its role, hub and open alarm types', async () => {
    const { home, api, sensor } = await startHomeWithSensor('leakSensor');
    await triggerAlarm(home, sensor);

    const { items } = await readBody(api.get('/homes'));

    expect(items).toMatchObject([
      { id: home.id, role: 'admin', hub: { online: true }, openAlarmTypes: ['leak'] },
    ]);
  });

  it('gives the hub the main city of the price area as default coordinates', async () => {
    const { home, hub, api } = await startHome();

    await readBody(api.patch(home.path, { priceArea: 'NO4' }));

    expect(hub.getLastRequest('applyConfig').home.latitude).toBeCloseTo(69.65);
  });

  it("gives the hub the home's own coordinates and timezone", async () => {
    const { home, hub, api } = await startHome();

    await readBody(
      api.patch(home.path, { timezone: 'UTC', coordinates: { latitude: '61,1', longitude: 8 } }),
    );

    expect(hub.getLastRequest('applyConfig').home).toMatchObject({
      timezone: 'UTC',
      latitude: 61.1,
      longitude: 8,
    });
  });

  it('refuses to delete a home that has a hub', async () => {
    const { home, api } = await startHome();

    expect((await api.delete(home.path)).body.code).toBe('hubStillAttached');
  });

  it('deletes a hubless home with its alarms and its unit', async () => {
    const { home, api, sensor, association } = await startBuilding('smoke');
    await triggerAlarm(home, sensor);
    await readBody(api.delete(`${home.path}/hub`));

    await readBody(api.delete(home.path));

    expect((await api.get(home.path)).status).toBe(404);
    expect(await listUnits(association)).toMatchObject([{ name: 'H0102' }]);
  });
});
