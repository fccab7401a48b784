import { readBody } from './apiClient.js';
import { addDevice, addRoom, getSnapshot, startHome } from './builders.js';

const ALARM_TYPE_BY_DEVICE_TYPE = { leakSensor: 'leak', smoke: 'smoke', motion: 'motion' };

function buildAlarmKey(device) {
  return { alarmType: ALARM_TYPE_BY_DEVICE_TYPE[device.type], deviceId: device.id };
}

/** `startHome` with one `sensor` of the type in the kitchen. */
export async function startHomeWithSensor(type, serverOptions?) {
  const setup = await startHome(serverOptions);
  const room = await addRoom(setup.home, 'Kitchen');
  return {
    ...setup,
    room,
    sensor: await addDevice(setup.home, type, { name: 'Sensor', roomId: room.id }),
  };
}

/** Returns the open alarm. */
export async function triggerAlarm(home, device, fields = {}) {
  const event = await home.hub.sendEvent({
    type: 'alarmTriggered',
    ...buildAlarmKey(device),
    ...fields,
  });
  const { openAlarms } = await getSnapshot(home);
  return openAlarms.find((alarm) => alarm.triggerId === event.id);
}

export function clearAlarm(home, device, fields = {}) {
  return home.hub.sendEvent({ type: 'alarmCleared', ...buildAlarmKey(device), ...fields });
}

export function getAlarm(home, alarm) {
  return readBody(home.admin.api.get(`${home.path}/alarms/${alarm.id}`));
}

/** Sends `silence`, `acknowledge` or `resolve` for the trigger that `alarm` shows. */
export async function sendAlarmAction(home, alarm, action, fields = {}) {
  const body = { triggerId: alarm.triggerId, ...fields };
  const response = await home.admin.api.post(`${home.path}/alarms/${alarm.id}/${action}`, body);
  await home.server.waitUntilIdle();
  return response;
}

export function addContact(home, name, phone) {
  return readBody(home.admin.api.post(`${home.path}/contacts`, { name, phone }));
}

export async function registerPushToken(user, token = `token-${user.id}`) {
  await readBody(user.api.put('/me/push-registration', { token }));
  return token;
}

export function listEmails(server, user) {
  return server.smtp.messages.filter((message) => message.to === user.email);
}

export function listSubjects(server, user) {
  return listEmails(server, user).map((message) => message.subject);
}
