import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { registerPushToken } from './pushRegistrations.js';
import { notificationRoutes } from './routes.js';
import { SEND_JOBS, socketPushJob } from './sendJobs.js';

export const notificationsModule: ServerModule = {
  routes: bindRoutes(notificationRoutes, {
    registerPushToken: (context, { user, sessionId, body }) =>
      registerPushToken(context, { token: body.token, sessionId, userId: user.id }),
    getNotificationChannels: ({ channels }) => ({
      push: channels.push !== undefined,
      sms: channels.sms !== undefined,
      alarmCentre: channels.alarmCentre !== undefined,
    }),
  }),
  jobs: [socketPushJob, ...Object.values(SEND_JOBS)],
};
