import { startControlApi } from './control/controlApi.js';
import { HomeHost } from './control/homeHost.js';
import { createRoutes } from './control/routes.js';
import { attachToParent, createProcessClock } from './parentProcess.js';

const clock = createProcessClock();
const host = new HomeHost(clock, process.env.SIMULATOR_STATE_FILE);
await host.restoreHomes();
const api = await startControlApi(
  createRoutes(host, clock),
  Number(process.env.SIMULATOR_PORT ?? 0),
);

attachToParent({
  clock,
  readyDetails: { url: api.url },
  async stopServices() {
    api.stopListening();
    await host.stopHomes();
  },
});
