import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';

export function createEnergyFeature(context: HubContext): Feature {
  return { start() {} };
}
