import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';

export function createAutomationsFeature(context: HubContext): Feature {
  return { start() {} };
}
