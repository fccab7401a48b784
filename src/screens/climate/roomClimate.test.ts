import type { Device } from '@/api/schema';
import { buildDevice, buildRoom } from '@test/fixtures';

import { listRoomClimates } from './roomClimate';

const room = buildRoom();
const roomId = room.id;

function assessRoom(...devices: Device[]) {
  return listRoomClimates({ rooms: [room], devices })[0];
}

it.each([
  [{ co2: 999 }, 'fresh'],
  [{ co2: 1000 }, 'stuffy'],
  [{ co2: 1500 }, 'poorAir'],
  [{ humidity: 65 }, 'humid'],
  [{ co2: 1200, humidity: 80 }, 'veryHumid'],
  [{ humidity: 15 }, 'dry'],
  [{ tempC: 3 }, 'frostRisk'],
  [{ co2: null }, 'comfortable'],
  [{ co2: null, tempC: 12 }, 'cool'],
])('classifies %j as %s', (state, expectedCondition) => {
  expect(assessRoom(buildDevice('airSensor', { roomId, state }))?.condition).toBe(
    expectedCondition,
  );
});

it('prefers the temperature of an air sensor to that of a thermostat', () => {
  const sensor = buildDevice('airSensor', { roomId, state: { tempC: 19 } });

  expect(assessRoom(buildDevice('thermostat', { roomId }), sensor)?.tempC).toBe(19);
});

it('ignores an offline sensor while another device reports', () => {
  const offlineSensor = buildDevice('airSensor', { roomId, online: false });

  expect(assessRoom(offlineSensor, buildDevice('thermostat', { roomId }))).toMatchObject({
    tempC: 21,
    co2: null,
  });
});

it('does not classify the last values of an offline sensor as fresh', () => {
  expect(assessRoom(buildDevice('airSensor', { roomId, online: false }))).toMatchObject({
    co2: 640,
    condition: 'offline',
  });
});

it('lists an air sensor with no room under its own name', () => {
  expect(assessRoom(buildDevice('airSensor'))).toMatchObject({ name: 'Air sensor', isRoom: false });
});
