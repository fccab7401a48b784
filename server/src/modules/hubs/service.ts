export { authenticateHub } from './credentials.js';
export { applyHubEvents } from './events.js';
export { claimHub, releaseHubJob } from './lifecycle.js';
export { storePresence } from './presence.js';
export { PresenceMonitor } from './presenceMonitor.js';
export { findHub, findHubBySerial, getHubWithStatus, findHubAddress, listHubs } from './queries.js';
export { deliverToHub, requestHub, sendHubCommand, sendToHomeHub } from './requests.js';
export {
  emitDiscoveryChanged,
  storeHomeStatuses,
  storeStateMessages,
  type StateMessage,
} from './state.js';
export { changeHubConfig, confirmHubConfig, synchronizeHub } from './synchronization.js';
