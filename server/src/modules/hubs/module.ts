import { DAY_MS } from '../../clock.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { defineRetentionJob } from '../../jobs/retention.js';
import type { ServerModule } from '../../serverModule.js';
import { releaseHubJob, removeHub, replaceHub } from './lifecycle.js';
import { offlineAlarmJob } from './offlineAlarms.js';
import { hubRoutes } from './routes.js';
import { synchronizeHubJob } from './synchronization.js';
import { hubEventReceipts } from './tables.js';

const RECEIPT_RETENTION_MS = 90 * DAY_MS;

export const hubsModule: ServerModule = {
  routes: bindRoutes(hubRoutes, {
    replaceHub: (context, { home, user, body }) =>
      replaceHub(context, { serial: body.serial, homeId: home.id, userId: user.id }),
    removeHub: (context, { home, user }) => removeHub(context, home.id, user.id),
  }),
  jobs: [synchronizeHubJob, releaseHubJob],
  recurringJobs: [
    offlineAlarmJob,
    defineRetentionJob(hubEventReceipts.receivedAt, RECEIPT_RETENTION_MS),
  ],
};
