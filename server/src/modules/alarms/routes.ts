import { defineRoute } from '../../http/defineRoute.js';
import { AlarmActionSchema, AlarmDetailSchema, AlarmSchema } from './schemas.js';

export const alarmRoutes = {
  getAlarm: defineRoute({
    method: 'get',
    path: '/homes/{id}/alarms/{alarmId}',
    summary: 'Get an alarm and its notification deliveries',
    access: 'member',
    response: AlarmDetailSchema,
  }),
  silenceAlarm: defineRoute({
    method: 'post',
    path: '/homes/{id}/alarms/{alarmId}/silence',
    summary: 'Stop the sound and keep the alarm open',
    access: 'member',
    body: AlarmActionSchema,
    response: AlarmSchema,
  }),
  acknowledgeAlarm: defineRoute({
    method: 'post',
    path: '/homes/{id}/alarms/{alarmId}/acknowledge',
    summary: 'Record the caller and stop escalation',
    access: 'member',
    body: AlarmActionSchema,
    response: AlarmSchema,
  }),
  resolveAlarm: defineRoute({
    method: 'post',
    path: '/homes/{id}/alarms/{alarmId}/resolve',
    summary: 'Close an alarm whose cause has cleared',
    access: 'member',
    body: AlarmActionSchema,
    response: AlarmSchema,
  }),
};
