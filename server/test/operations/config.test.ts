import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'mysql://varde@127.0.0.1:3306/varde',
  JWT_SECRET: 'a secret that is long enough to be accepted',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Varde <varde@example.com>',
};

describe('configuration', () => {
  it('needs only the four required settings', () => {
    expect(loadConfig({ ...VALID_ENVIRONMENT, REDIS_URL: '' })).toEqual({
      ...VALID_ENVIRONMENT,
      HOST: '127.0.0.1',
      PORT: 4000,
      TRUST_PROXY: 0,
    });
  });

  it.each([
    ['mysql://varde:secret@127.0.0.1/varde', 'true'],
    ['mysql://varde:secret@127.0.0.1/varde?allowPublicKeyRetrieval=false', 'false'],
    ['mysql://varde:secret@db.example.com/varde', null],
  ])('for %s sets allowPublicKeyRetrieval to %s', (DATABASE_URL, expectedValue) => {
    const { searchParams } = new URL(
      loadConfig({ ...VALID_ENVIRONMENT, DATABASE_URL }).DATABASE_URL,
    );

    expect(searchParams.get('allowPublicKeyRetrieval')).toBe(expectedValue);
  });

  it('names every missing setting at once', () => {
    const lines = Object.keys(VALID_ENVIRONMENT).map((name) => `  ${name} is required`);

    expect(() => loadConfig({})).toThrow(lines.join('\n'));
  });

  it.each([
    [{ JWT_SECRET: 'short secret' }, 'JWT_SECRET must be at least 32'],
    [{ JWT_SECRET: 'ab'.repeat(20) }, 'JWT_SECRET must be at least 32'],
    [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be a URL with protocol mysql'],
    [{ DATABASE_URL: 'mysql://127.0.0.1' }, 'DATABASE_URL must name a database'],
    [{ SMS_WEBHOOK_URL: 'http://127.0.0.1/sms' }, 'WEBHOOK_SECRET is required'],
    [
      { SMS_WEBHOOK_URL: 'http://user:password@127.0.0.1/sms' },
      'SMS_WEBHOOK_URL must not contain a user name',
    ],
    [{ WEBHOOK_SECRET: 'secret' }, 'WEBHOOK_SECRET must be at least 24 random bytes'],
    [
      { PRICE_SOURCE_URL: 'http://127.0.0.1/{area}' },
      'PRICE_SOURCE_URL must contain {area} and {date}',
    ],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a proxy count'],
    [{ PORT: '70000' }, 'PORT must be an integer between 0 and 65535'],
  ])('refuses %j', (settings, expectedMessage) => {
    expect(() => loadConfig({ ...VALID_ENVIRONMENT, ...settings })).toThrow(expectedMessage);
  });
});
