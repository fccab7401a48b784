import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';

export function createSafetyFeatures(context: HubContext): Feature[] {
  return [];
}
