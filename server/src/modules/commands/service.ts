export { executeCommandRequest } from './execution.js';
export { validateCommand } from './validation.js';
