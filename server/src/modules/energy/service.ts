export { replanHome } from './replanning.js';
export { createAreaReplanJobs } from './replanTriggers.js';
