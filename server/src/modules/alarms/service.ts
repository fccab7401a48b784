export { listAlarms, listLatestTriggers, listOpenAlarms } from './queries.js';
export { raiseHubOfflineAlarm } from './triggers.js';
export { composeAllClearText, type SmokeOutcome } from './texts.js';
