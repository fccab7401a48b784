import { defineRoute } from '../../http/defineRoute.js';
import { UserSchema, UserUpdateSchema } from './schemas.js';

export const userRoutes = {
  getCurrentUser: defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: UserSchema,
  }),
  updateCurrentUser: defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update profile and notification preferences',
    access: 'user',
    body: UserUpdateSchema,
    response: UserSchema,
  }),
  deleteCurrentUser: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and the hubless homes that it administers',
    access: 'user',
  }),
};
