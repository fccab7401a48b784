import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';
import { describe, expect, it } from 'vitest';
import { DATABASE_FILE_NAME } from '../../src/store/database.js';
import { migrateDatabase, MIGRATIONS } from '../../src/store/migrations.js';
import { MINUTE_MS } from '../../src/time.js';
import { listTriggers, startWaterHome } from '../safety/safetyFixtures.js';
import {
  blockDatabaseWrites,
  corruptDatabase,
  readDataDirectory,
} from '../support/dataDirectory.js';
import { startHubHarness } from '../support/hubHarness.js';

const ADD_COLUMN = 'ALTER TABLE stored_values ADD COLUMN note TEXT';

function createMigratedDatabase() {
  const database = new Database(':memory:');
  migrateDatabase(database, MIGRATIONS);
  database.exec(`INSERT INTO stored_values VALUES ('home', 'null')`);
  return database;
}

describe('migrations', () => {
  it('run once each and keep existing rows', () => {
    const database = createMigratedDatabase();

    migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);
    migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

    expect(database.prepare('SELECT * FROM stored_values').all()).toEqual([
      { key: 'home', value: 'null', note: null },
    ]);
  });

  it('leave the database unchanged when one fails', () => {
    const database = createMigratedDatabase();

    expect(() => migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN, 'INVALID SQL'])).toThrow();

    expect(database.prepare('SELECT * FROM stored_values').all()).toEqual([
      { key: 'home', value: 'null' },
    ]);
  });

  it('refuse a database from a newer release', () => {
    expect(() => migrateDatabase(createMigratedDatabase(), [])).toThrow('a newer hub release');
  });
});

describe('store', () => {
  it('commits telemetry every 5 min, not on each report', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('airSensor', 'airSensor');
    const isReportOnDisk = () => readDataDirectory(harness.dataDirectory).includes('"co2":777');

    await harness.runAction(sensor, 'setCo2', 777);
    expect(isReportOnDisk()).toBe(false);

    await harness.advanceTime(5 * MINUTE_MS);
    expect(isReportOnDisk()).toBe(true);
  });

  it('commits failed writes once the disk accepts them again', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.stopServer();
    const unblockWrites = blockDatabaseWrites(harness.dataDirectory);
    await harness.runAction(sensor, 'setWet', true);

    unblockWrites();
    await harness.restartHub();
    await harness.startServer();

    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });

  it.each(['{"type":"alarmTrig', 'null', '{}'])('discards the stored event %s', async (event) => {
    const { harness, sensor } = await startWaterHome();
    await harness.stopHub();
    const database = new Database(join(harness.dataDirectory, DATABASE_FILE_NAME));
    database.prepare('INSERT INTO outbox (id, event) VALUES (?, ?)').run('damaged', event);
    database.close();

    await harness.startHub();
    await harness.runAction(sensor, 'setWet', true);

    expect(listTriggers(harness, 'leak')).toHaveLength(1);
    expect(harness.server.events.filter(({ id }) => id === undefined)).toEqual([]);
  });

  it('protects with no server although one stored value is not JSON', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    await harness.stopServer();
    await harness.stopHub();
    const database = new Database(join(harness.dataDirectory, DATABASE_FILE_NAME));
    database.exec(`REPLACE INTO stored_values VALUES ('energy/schedule', '{"homeId')`);
    database.close();

    await harness.startHub();
    await harness.runAction(sensor, 'setWet', true);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });

  it('replaces a corrupt database and protects again once configured', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    await harness.stopHub();
    corruptDatabase(harness.dataDirectory);

    await harness.startHub();
    await harness.runAction(sensor, 'setWet', true);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
    expect(readdirSync(harness.dataDirectory)).toContain('hub.db.corrupt');
  });
});
