import { loadConfig } from '../src/config.js';
import { createHub } from '../src/createHub.js';
import { createLogger } from '../src/logger.js';
import { attachToParent, createProcessClock } from './parentProcess.js';

const clock = createProcessClock();
const hub = createHub({ config: loadConfig(process.env), clock, logger: createLogger('warn') });
await hub.startHub();
attachToParent({ clock, stopServices: () => hub.stopHub() });
