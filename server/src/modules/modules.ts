import type { ServerModule } from '../serverModule.js';
import { alarmsModule } from './alarms/module.js';
import { associationsModule } from './associations/module.js';
import { authModule } from './auth/module.js';
import { automationsModule } from './automations/module.js';
import { buildingLinkModule } from './buildingLink/module.js';
import { climateModule } from './climate/module.js';
import { contactsModule } from './contacts/module.js';
import { devicesModule } from './devices/module.js';
import { energyModule } from './energy/module.js';
import { healthModule } from './health/module.js';
import { historyModule } from './history/module.js';
import { homesModule } from './homes/module.js';
import { hubsModule } from './hubs/module.js';
import { idempotencyModule } from './idempotency/module.js';
import { membersModule } from './members/module.js';
import { meteringModule } from './metering/module.js';
import { notificationsModule } from './notifications/module.js';
import { pricesModule } from './prices/module.js';
import { protectionModule } from './protection/module.js';
import { rateLimitsModule } from './rateLimits/module.js';
import { roomsModule } from './rooms/module.js';
import { usersModule } from './users/module.js';

export const MODULES: readonly ServerModule[] = [
  alarmsModule,
  associationsModule,
  authModule,
  idempotencyModule,
  automationsModule,
  buildingLinkModule,
  climateModule,
  contactsModule,
  devicesModule,
  energyModule,
  healthModule,
  historyModule,
  homesModule,
  hubsModule,
  membersModule,
  meteringModule,
  notificationsModule,
  pricesModule,
  protectionModule,
  rateLimitsModule,
  roomsModule,
  usersModule,
];
