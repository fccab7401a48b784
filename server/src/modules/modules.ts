import type { ServerModule } from '../serverModule.js';
import { authModule } from './auth/module.js';
import { automationsModule } from './automations/module.js';
import { buildingLinkModule } from './buildingLink/module.js';
import { climateModule } from './climate/module.js';
import { devicesModule } from './devices/module.js';
import { energyModule } from './energy/module.js';
import { healthModule } from './health/module.js';
import { historyModule } from './history/module.js';
import { homesModule } from './homes/module.js';
import { hubsModule } from './hubs/module.js';
import { meteringModule } from './metering/module.js';
import { pricesModule } from './prices/module.js';
import { rateLimitsModule } from './rateLimits/module.js';
import { roomsModule } from './rooms/module.js';
import { usersModule } from './users/module.js';

export const MODULES: readonly ServerModule[] = [
  authModule,
  automationsModule,
  buildingLinkModule,
  climateModule,
  devicesModule,
  energyModule,
  healthModule,
  historyModule,
  homesModule,
  hubsModule,
  meteringModule,
  pricesModule,
  rateLimitsModule,
  roomsModule,
  usersModule,
];
