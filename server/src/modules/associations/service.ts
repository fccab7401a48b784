export { getBuildingNotices } from './buildingAlarm.js';
export { listManagedAssociationIds } from './queries.js';
