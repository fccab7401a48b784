import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';

const ENVIRONMENT = {
  SERVER_URL: 'http://127.0.0.1:4000',
  HUB_SERIAL: 'VRD-7K3M-9QXT-2HFA',
  HUB_SECRET: 'test-secret',
  MQTT_URL: 'mqtt://127.0.0.1',
  DATA_DIRECTORY: 'data',
};

describe('loadConfig', () => {
  it('names every missing setting', () => {
    expect(() => loadConfig({ HUB_SECRET: ' ' })).toThrow(
      /SERVER_URL.*HUB_SERIAL.*HUB_SECRET.*MQTT_URL.*DATA_DIRECTORY/,
    );
  });

  it('accepts outer spaces, trailing slashes and empty optional settings', () => {
    const environment = {
      SERVER_URL: ' http://127.0.0.1:4000/\r',
      MQTT_BASE_TOPIC: 'zigbee2mqtt/',
      OCPP_PORT: '',
    };

    expect(loadConfig({ ...ENVIRONMENT, ...environment })).toEqual(loadConfig(ENVIRONMENT));
  });

  it.each([
    ['SERVER_URL', '127.0.0.1:4000'],
    ['MQTT_URL', 'http://127.0.0.1'],
    ['MQTT_BASE_TOPIC', 'zigbee2mqtt/#'],
    ['OCPP_PORT', '70000'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
  });

  it('keeps the password of an invalid URL out of the error', () => {
    const environment = { ...ENVIRONMENT, MQTT_URL: 'varde:broker-password@127.0.0.1' };

    expect(() => loadConfig(environment)).toThrow(/^(?!.*broker-password).*MQTT_URL/);
  });
});
