import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import {
  HomeCreationSchema,
  HomeSchema,
  HomeSnapshotSchema,
  HomeSummarySchema,
  HomeUpdateSchema,
} from './schemas.js';

export const homeRoutes = {
  listHomes: defineRoute({
    method: 'get',
    path: '/homes',
    summary: "List the caller's homes",
    access: 'user',
    response: createListSchema(HomeSummarySchema),
  }),
  createHome: defineRoute({
    method: 'post',
    path: '/homes',
    summary: 'Claim an online hub and create its home',
    access: 'user',
    body: HomeCreationSchema,
    response: HomeSchema,
    status: 201,
  }),
  getHomeSnapshot: defineRoute({
    method: 'get',
    path: '/homes/{id}',
    summary: 'Get the dashboard',
    access: 'member',
    response: HomeSnapshotSchema,
  }),
  updateHome: defineRoute({
    method: 'patch',
    path: '/homes/{id}',
    summary: 'Update the home',
    access: 'admin',
    body: HomeUpdateSchema,
    response: HomeSchema,
  }),
  deleteHome: defineRoute({
    method: 'delete',
    path: '/homes/{id}',
    summary: 'Delete a home that has no hub',
    access: 'admin',
  }),
};
