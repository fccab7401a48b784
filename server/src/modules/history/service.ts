import type { Context } from '../../context.js';
import { defineBulkInsert } from '../../db/bulk.js';
import { createId } from '../../db/ids.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { findDeviceLabel } from '../devices/service.js';
import { getEventCategory } from './categories.js';
import type { EventDetails } from './schemas.js';
import { historyEvents } from './tables.js';

const insertEvents = defineBulkInsert(historyEvents);

interface NewEvent {
  homeId: string;
  details: EventDetails;
  /** Now by default. */
  at?: Date;
  deviceId?: string;
  actorId?: string | null;
}

async function createEventRow(
  context: Context,
  event: NewEvent,
): Promise<typeof historyEvents.$inferInsert> {
  const { homeId, deviceId, details, at = context.clock.now() } = event;
  const label = deviceId ? await findDeviceLabel(context, homeId, deviceId) : undefined;
  return {
    ...event,
    ...label,
    id: createId(),
    at,
    category: getEventCategory(details, label?.deviceType),
  };
}

export async function recordEvents(context: Context, events: NewEvent[]): Promise<void> {
  const rows = await Promise.all(events.map((event) => createEventRow(context, event)));
  await insertEvents(context, rows);
  for (const { homeId } of events) emitHomeChanged(context, homeId, ['history']);
}

/** Stores an event with the current names of its device and room. */
export function recordEvent(context: Context, event: NewEvent): Promise<void> {
  return recordEvents(context, [event]);
}
