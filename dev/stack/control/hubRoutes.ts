import { Router } from 'express';
import { LOOPBACK_HOST } from '../network';
import type { DevHub } from '../processes/devHub';
import type { HubPool } from '../processes/hubPool';
import type { HubDetail, HubSummary } from './types';

export function summarizeHub({ serial, record, isRunning, serverLink }: DevHub): HubSummary {
  return { serial, label: record.label, isPluggedIn: isRunning, isLinkOnline: serverLink.isOnline };
}

async function getHubDetail(hub: DevHub): Promise<HubDetail> {
  return { ...(await hub.simulator.getHome()), ...summarizeHub(hub) };
}

export function createHubRoutes(hubs: HubPool): Router {
  return Router()
    .post('/', async ({ body }, response) => {
      response.json(await getHubDetail(await hubs.provisionHub(body)));
    })
    .get('/:serial', async ({ params }, response) => {
      response.json(await getHubDetail(hubs.getHub(params.serial)));
    })
    .patch('/:serial', async ({ params, body }, response) => {
      const hub = hubs.getHub(params.serial);
      if (typeof body.isLinkOnline === 'boolean') hub.serverLink.setOnline(body.isLinkOnline);
      if (typeof body.isPluggedIn === 'boolean') await hub.setPluggedIn(body.isPluggedIn);
      response.json(summarizeHub(hub));
    })
    .post('/:serial/actions', async ({ params, body }, response) => {
      const { simulator } = hubs.getHub(params.serial);
      response.json(await simulator.runHomeAction(body.name, body.value));
    })
    .post('/:serial/devices', async ({ params, body }, response) => {
      response.json(await hubs.getHub(params.serial).simulator.addDevice(body));
    })
    .post('/:serial/devices/:externalId/actions', async ({ params, body }, response) => {
      const { simulator } = hubs.getHub(params.serial);
      response.json(await simulator.runDeviceAction(params, body.name, body.value));
    })
    .post('/:serial/chargers', async ({ params, body }, response) => {
      // The control API is reachable from the network, so it opens connections only to local hubs.
      if (!URL.canParse(body.url) || new URL(body.url).hostname !== LOOPBACK_HOST) {
        throw new Error(`url must have host ${LOOPBACK_HOST}, received ${body.url}`);
      }
      response.json(await hubs.getHub(params.serial).simulator.connectCharger(body));
    });
}
