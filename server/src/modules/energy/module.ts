import type { ServerModule } from '../../serverModule.js';

export const energyModule: ServerModule = {};
