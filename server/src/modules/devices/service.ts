export {
  findDevice,
  findDeviceLabel,
  getDevice,
  listDeviceConfigs,
  listDevices,
} from './queries.js';
export { getRemovalImpact, prepareRemoval } from './removal.js';
export { storeDeviceReports, storeTestResult } from './reports.js';
