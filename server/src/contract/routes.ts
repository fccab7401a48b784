import { alarmRoutes } from '../modules/alarms/routes.js';
import { associationRoutes } from '../modules/associations/routes.js';
import { authRoutes } from '../modules/auth/routes.js';
import { automationRoutes } from '../modules/automations/routes.js';
import { buildingLinkRoutes } from '../modules/buildingLink/routes.js';
import { climateRoutes } from '../modules/climate/routes.js';
import { contactRoutes } from '../modules/contacts/routes.js';
import { deviceRoutes } from '../modules/devices/routes.js';
import { energyRoutes } from '../modules/energy/routes.js';
import { healthRoutes } from '../modules/health/routes.js';
import { historyRoutes } from '../modules/history/routes.js';
import { homeRoutes } from '../modules/homes/routes.js';
import { hubRoutes } from '../modules/hubs/routes.js';
import { memberRoutes } from '../modules/members/routes.js';
import { meteringRoutes } from '../modules/metering/routes.js';
import { notificationRoutes } from '../modules/notifications/routes.js';
import { priceRoutes } from '../modules/prices/routes.js';
import { protectionRoutes } from '../modules/protection/routes.js';
import { roomRoutes } from '../modules/rooms/routes.js';
import { userRoutes } from '../modules/users/routes.js';

/** Every route, keyed by its OpenAPI operationId. */
export const ROUTES = {
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...notificationRoutes,
  ...homeRoutes,
  ...hubRoutes,
  ...roomRoutes,
  ...deviceRoutes,
  ...alarmRoutes,
  ...historyRoutes,
  ...memberRoutes,
  ...contactRoutes,
  ...associationRoutes,
  ...protectionRoutes,
  ...climateRoutes,
  ...buildingLinkRoutes,
  ...priceRoutes,
  ...meteringRoutes,
  ...energyRoutes,
  ...automationRoutes,
};
