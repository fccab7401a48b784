import type { ServerModule } from '../../serverModule.js';

export const climateModule: ServerModule = {};
