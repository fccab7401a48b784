import type { ServerModule } from '../../serverModule.js';

export const pricesModule: ServerModule = {};
