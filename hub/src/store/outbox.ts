import { randomUUID } from 'node:crypto';
import type Database from 'libsql';
import type { HubEvent } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { formatInstant } from '../time.js';
import type { WriteQueue } from './writeQueue.js';

type EventContent<Event> = Event extends unknown ? Omit<Event, 'id' | 'occurredAt'> : never;

interface OutboxRow {
  id: string;
  event: string;
}

/** Undefined for a damaged row, which the server could never acknowledge. It validates the rest. */
function parseStoredEvent(row: OutboxRow): HubEvent | undefined {
  try {
    const event = JSON.parse(row.event) as HubEvent | null;
    return event?.id === row.id ? event : undefined;
  } catch {
    return undefined;
  }
}

/** The events that the server has not acknowledged. They are sent even if their commit failed. */
export class Outbox {
  private readonly events = new Map<string, HubEvent>();
  private readonly insertStatement: Database.Statement<[string, string]>;
  private readonly deleteStatement: Database.Statement<[string]>;

  constructor(
    database: Database.Database,
    private readonly writeQueue: WriteQueue,
    private readonly context: Pick<HubContext, 'bus' | 'clock' | 'home'>,
  ) {
    this.insertStatement = database.prepare('INSERT INTO outbox (id, event) VALUES (?, ?)');
    this.deleteStatement = database.prepare('DELETE FROM outbox WHERE id = ?');
    const selectStatement = database.prepare('SELECT id, event FROM outbox ORDER BY sequence');
    for (const row of selectStatement.all() as OutboxRow[]) {
      const event = parseStoredEvent(row);
      if (event) this.events.set(row.id, event);
      else this.deleteRow(row.id);
    }
  }

  /** Returns the event id. Nothing is recorded for an unclaimed hub or a retained device. */
  appendEvent(content: EventContent<HubEvent>): string {
    const { clock, bus } = this.context;
    const id = randomUUID();
    if (!this.belongsToHome(content)) return id;
    const event = { id, occurredAt: formatInstant(clock.getTime()), ...content };
    this.events.set(id, event);
    this.writeQueue.stageWrite(`event:${id}`, () => {
      this.insertStatement.run(id, JSON.stringify(event));
    });
    bus.emitEvent('outboxChanged');
    return id;
  }

  /** Oldest first. */
  listEvents(): HubEvent[] {
    return [...this.events.values()];
  }

  /** The deletion is deferred: the server ignores an event that is resent after a power cut. */
  deleteEvent(id: string): void {
    if (this.events.delete(id)) this.deleteRow(id);
  }

  deleteAllEvents(): void {
    for (const id of this.events.keys()) this.deleteEvent(id);
  }

  private deleteRow(id: string): void {
    this.writeQueue.deferWrite(`event:${id}`, () => this.deleteStatement.run(id));
  }

  private belongsToHome(content: EventContent<HubEvent>): boolean {
    const { home } = this.context;
    const deviceId = 'deviceId' in content ? content.deviceId : null;
    return home.getConfig() !== null && (deviceId === null || !home.isRetainedDevice(deviceId));
  }
}
