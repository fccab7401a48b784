import { randomUUID } from 'node:crypto';
import type Database from 'libsql';
import type { HubEvent } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { formatInstant } from '../time.js';
import type { WriteQueue } from './writeQueue.js';

type EventContent<Event> = Event extends unknown ? Omit<Event, 'id' | 'occurredAt'> : never;

/** The events that the server has not acknowledged. They are sent even if their commit failed. */
export class Outbox {
  private readonly events: Map<string, HubEvent>;
  private readonly insertStatement: Database.Statement<[string, string]>;
  private readonly deleteStatement: Database.Statement<[string]>;

  constructor(
    database: Database.Database,
    private readonly writeQueue: WriteQueue,
    private readonly context: Pick<HubContext, 'bus' | 'clock' | 'home'>,
  ) {
    const selectStatement = database.prepare('SELECT id, event FROM outbox ORDER BY sequence');
    const rows = selectStatement.all() as { id: string; event: string }[];
    this.events = new Map(rows.map(({ id, event }) => [id, JSON.parse(event) as HubEvent]));
    this.insertStatement = database.prepare('INSERT INTO outbox (id, event) VALUES (?, ?)');
    this.deleteStatement = database.prepare('DELETE FROM outbox WHERE id = ?');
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
    if (!this.events.delete(id)) return;
    this.writeQueue.deferWrite(`event:${id}`, () => this.deleteStatement.run(id));
  }

  deleteAllEvents(): void {
    for (const id of this.events.keys()) this.deleteEvent(id);
  }

  private belongsToHome(content: EventContent<HubEvent>): boolean {
    const { home } = this.context;
    const deviceId = 'deviceId' in content ? content.deviceId : null;
    return home.getConfig() !== null && (deviceId === null || !home.isRetainedDevice(deviceId));
  }
}
