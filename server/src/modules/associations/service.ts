export { getBuildingNotices } from './buildingAlarm.js';
export { forwardTrigger, updateForwardedAlarm } from './forwarding.js';
export { announceAllClear, announceForwardedAlarm } from './notifications.js';
export { listManagedAssociationIds } from './queries.js';
