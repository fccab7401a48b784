export { findAutomation, listEnabledAutomations } from './queries.js';
