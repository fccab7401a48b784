export { listAlarms, listLatestTriggers, listOpenAlarms } from './queries.js';
