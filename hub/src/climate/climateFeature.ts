import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';

export function createClimateFeature(context: HubContext): Feature {
  return { start() {} };
}
