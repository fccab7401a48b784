import { defineRoute } from '../../http/defineRoute.js';
import { BuildingLinkSchema, BuildingPermissionsSchema } from './schemas.js';

export const buildingLinkRoutes = {
  getBuildingLink: defineRoute({
    method: 'get',
    path: '/homes/{id}/building-link',
    summary: "Get the building system's permissions and last command",
    access: 'member',
    response: BuildingLinkSchema,
  }),
  setBuildingLink: defineRoute({
    method: 'put',
    path: '/homes/{id}/building-link',
    summary: "Set the building system's permissions",
    access: 'admin',
    body: BuildingPermissionsSchema,
    response: BuildingLinkSchema,
  }),
};
