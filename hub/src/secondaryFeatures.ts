import { createAutomationsFeature } from './automations/automationsFeature.js';
import { createClimateFeature } from './climate/climateFeature.js';
import { Pairing } from './devices/pairing.js';
import { createEnergyFeature } from './energy/energyFeature.js';
import type { Feature } from './feature.js';
import type { HubContext } from './hubContext.js';
import { ServerLink } from './sync/serverLink.js';

/** The features that start after the home is protected. */
export function createSecondaryFeatures(context: HubContext): Feature[] {
  return [
    new Pairing(context),
    createClimateFeature(context),
    createEnergyFeature(context),
    createAutomationsFeature(context),
    // Last, so that every request has its handler before the first connection.
    new ServerLink(context),
  ];
}
