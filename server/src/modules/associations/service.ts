export { enqueueAssociationAlert } from './alerts.js';
export { enqueueAssociationAllClear } from './allClear.js';
export { getBuildingNotices } from './buildingAlarm.js';
export { forwardTrigger, updateForwardedAlarm } from './forwarding.js';
export { listManagedAssociationIds } from './queries.js';
