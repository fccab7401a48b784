import type { ServerModule } from '../../serverModule.js';

export const meteringModule: ServerModule = {};
