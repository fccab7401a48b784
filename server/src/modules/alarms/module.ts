import { bindRoutes, type HomeCaller } from '../../http/bindRoutes.js';
import { requireFound } from '../../http/problemError.js';
import type { ServerModule } from '../../serverModule.js';
import { listDeliveries } from '../notifications/service.js';
import { acknowledgeAlarm, resolveAlarm, silenceAlarm, type AlarmAction } from './actions.js';
import { allClearJob, escalationJob } from './escalation.js';
import { alarmEventHandlers } from './hubEvents.js';
import { leakReminderJob, triggerNotificationJob } from './notifications.js';
import { findAlarmRow, serializeAlarm } from './queries.js';
import { clearHubOfflineAlarm, closeAlarmsOfDevice, closeAllAlarms } from './resolution.js';
import { alarmRoutes } from './routes.js';

interface ActionRequest extends HomeCaller {
  params: { alarmId: string };
  body: Pick<AlarmAction, 'triggerId' | 'note'>;
}

function createAlarmAction({ home, user, params, body }: ActionRequest): AlarmAction {
  return { ...body, homeId: home.id, alarmId: params.alarmId, userId: user.id };
}

export const alarmsModule: ServerModule = {
  routes: bindRoutes(alarmRoutes, {
    async getAlarm(context, { home, params: { alarmId } }) {
      const row = requireFound(await findAlarmRow(context, home.id, alarmId), 'alarm', alarmId);
      return {
        ...(await serializeAlarm(context, row)),
        deliveries: await listDeliveries(context, alarmId),
      };
    },
    silenceAlarm: (context, request) => silenceAlarm(context, createAlarmAction(request)),
    acknowledgeAlarm: (context, request) => acknowledgeAlarm(context, createAlarmAction(request)),
    resolveAlarm: (context, request) => resolveAlarm(context, createAlarmAction(request)),
  }),
  jobs: [triggerNotificationJob, leakReminderJob, escalationJob, allClearJob],
  hubEvents: alarmEventHandlers,
  onHubConnected: clearHubOfflineAlarm,
  onHubDetached: closeAllAlarms,
  onRemoval: closeAlarmsOfDevice,
};
