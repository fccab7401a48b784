import { AutomationsFeature } from './automations/automationsFeature.js';
import { ClimateFeature } from './climate/climateFeature.js';
import { Pairing } from './devices/pairing.js';
import { EnergyFeature } from './energy/energyFeature.js';
import type { Feature } from './feature.js';
import type { HubContext } from './hubContext.js';
import { ServerLink } from './sync/serverLink.js';

/** The features that start after the home is protected. */
export function createSecondaryFeatures(context: HubContext): Feature[] {
  return [
    new Pairing(context),
    new ClimateFeature(context),
    new EnergyFeature(context),
    new AutomationsFeature(context),
    // Last, so that every request has its handler before the first connection.
    new ServerLink(context),
  ];
}
