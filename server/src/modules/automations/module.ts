import type { ServerModule } from '../../serverModule.js';

export const automationsModule: ServerModule = {};
