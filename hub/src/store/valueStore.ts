import type Database from 'libsql';
import type { KeyValueStore } from './keyValueStore.js';
import type { WriteQueue } from './writeQueue.js';

/** Keys under these prefixes keep a released hub protecting, and must hold no personal data. */
const RETAINED_KEY_PREFIXES = ['protection/', 'driver/'];

/** Reads come from memory, so a value whose commit failed stays in effect until a restart. */
export class ValueStore implements KeyValueStore {
  private readonly values: Map<string, unknown>;
  private readonly upsertStatement: Database.Statement<[string, string]>;
  private readonly deleteStatement: Database.Statement<[string]>;

  constructor(
    database: Database.Database,
    private readonly writeQueue: WriteQueue,
  ) {
    // A damaged row counts as absent, so that it cannot prevent the start.
    const selectStatement = database.prepare(
      'SELECT key, value FROM stored_values WHERE json_valid(value)',
    );
    const rows = selectStatement.all() as { key: string; value: string }[];
    this.values = new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    this.upsertStatement = database.prepare(
      'REPLACE INTO stored_values (key, value) VALUES (?, ?)',
    );
    this.deleteStatement = database.prepare('DELETE FROM stored_values WHERE key = ?');
  }

  readValue<Value>(key: string): Value | undefined {
    return this.values.get(key) as Value | undefined;
  }

  /** Commits before it returns. */
  writeValue(key: string, value: unknown): boolean {
    this.stageValue(key, value);
    return this.writeQueue.commitStagedWrites();
  }

  /** Commits at the end of this event-loop turn, with the turn's outbox events. */
  stageValue(key: string, value: unknown): void {
    this.values.set(key, value);
    this.writeQueue.stageWrite(`value:${key}`, () => this.writeRow(key));
  }

  /** For telemetry: commits within five minutes and at shutdown, so a power cut can lose it. */
  deferValue(key: string, value: unknown): void {
    this.values.set(key, value);
    this.writeQueue.deferWrite(`value:${key}`, () => this.writeRow(key));
  }

  deletePersonalValues(): void {
    for (const key of this.values.keys()) {
      const isRetained = RETAINED_KEY_PREFIXES.some((prefix) => key.startsWith(prefix));
      if (!isRetained) this.stageValue(key, undefined);
    }
  }

  createNamespace(prefix: string): KeyValueStore {
    return {
      readValue: (key) => this.readValue(prefix + key),
      writeValue: (key, value) => this.writeValue(prefix + key, value),
    };
  }

  private writeRow(key: string): void {
    const value = this.values.get(key);
    if (value === undefined) this.deleteStatement.run(key);
    else this.upsertStatement.run(key, JSON.stringify(value));
  }
}
