export { listAlarms, listLatestTriggers, listOpenAlarms } from './queries.js';
export { raiseHubOfflineAlarm } from './triggers.js';
export { composeAllClearText } from './texts.js';
