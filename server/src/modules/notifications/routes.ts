import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { NotificationChannelsSchema } from './schemas.js';

export const notificationRoutes = {
  registerPushToken: defineRoute({
    method: 'put',
    path: '/me/push-registration',
    summary: 'Register the installation token of the current session',
    access: 'user',
    body: z.object({ token: z.string().min(16).max(255) }),
  }),
  getNotificationChannels: defineRoute({
    method: 'get',
    path: '/notification-channels',
    summary: 'List the configured notification channels',
    access: 'user',
    response: NotificationChannelsSchema,
  }),
};
