import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { LIMITS } from '../../contract/constants.js';
import { HubEventSchema, type HubEvent } from '../../contract/hubEvents.js';
import { isDataError } from '../../db/errors.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { runInTransaction } from '../../db/transaction.js';
import { ProblemError } from '../../http/problemError.js';
import type { HubEventHandlers, HubEventOf } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import { buildHomeLockQuery } from '../homes/service.js';
import { hubEventReceipts, hubs } from './tables.js';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** Events are parsed one by one, so that a malformed one does not block the rest. */
const EventBatchSchema = z.object({ events: z.array(z.unknown()) }).catch({ events: [] });
const EventIdSchema = z.object({ id: z.string() });

/** A time in the future comes from a wrong hub clock and would stay at the top of the history. */
function clampEventTime(event: HubEvent, now: Date): HubEvent {
  const isInFuture = Date.parse(event.occurredAt) > now.getTime() + MAX_CLOCK_SKEW_MS;
  return isInFuture ? { ...event, occurredAt: now.toISOString() } : event;
}

async function dispatchEvent<Type extends HubEvent['type']>(
  transaction: Context,
  home: Home,
  type: Type,
  event: HubEventOf<Type>,
): Promise<void> {
  for (const module of transaction.modules) {
    const handleEvent: HubEventHandlers[Type] = module.hubEvents?.[type];
    if (handleEvent) await handleEvent(transaction, home, event);
  }
}

const lockHomeOfHub = definePreparedQuery(['serial'], (db, { serial }) =>
  buildHomeLockQuery(db, db.select({ id: hubs.homeId }).from(hubs).where(eq(hubs.serial, serial))),
);

const insertReceipt = definePreparedQuery(['serial', 'eventId', 'receivedAt'], (db, receipt) =>
  db.insert(hubEventReceipts).ignore().values(receipt),
);

/** The events of an unclaimed hub are discarded. */
function applyEvent(context: Context, serial: string, event: HubEvent): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const [home] = await lockHomeOfHub(transaction, { serial });
    if (!home) return;
    const receivedAt = transaction.clock.now();
    const [receipt] = await insertReceipt(transaction, { serial, eventId: event.id, receivedAt });
    if (receipt.affectedRows === 0) return;
    await dispatchEvent(transaction, home, event.type, clampEventTime(event, receivedAt));
  });
}

/** Any other failure, such as a lost connection or a full disk, can succeed on a retry. */
function isPermanentFailure(error: unknown): boolean {
  const errorClasses = [z.ZodError, ProblemError, TypeError, RangeError];
  return isDataError(error) || errorClasses.some((errorClass) => error instanceof errorClass);
}

/**
 * One query finds the resent events of a backlog. A transaction for each could outlast the hub's
 * acknowledgement timeout, after which the hub sends the whole batch again.
 */
async function findAppliedEventIds(
  { db }: Context,
  serial: string,
  inputs: unknown[],
): Promise<string[]> {
  // A live alarm arrives alone and need not wait for this query.
  if (inputs.length <= 1) return [];
  const eventIds = inputs.flatMap((input) => HubEventSchema.safeParse(input).data?.id ?? []);
  const receipts = await db
    .select({ eventId: hubEventReceipts.eventId })
    .from(hubEventReceipts)
    .where(and(eq(hubEventReceipts.serial, serial), inArray(hubEventReceipts.eventId, eventIds)));
  return receipts.map(({ eventId }) => eventId);
}

/** Applies the events in order, and returns the ids of those that the hub need not send again. */
export async function applyHubEvents(
  context: Context,
  serial: string,
  payload: unknown,
): Promise<string[]> {
  const inputs = EventBatchSchema.parse(payload).events.slice(0, LIMITS.hubEventsPerBatch);
  // `applyEvent` detects a duplicate too, and reports a database failure.
  const appliedIds = await findAppliedEventIds(context, serial, inputs).catch((): string[] => []);
  const eventIds: string[] = [];
  for (const input of inputs) {
    const eventId = EventIdSchema.safeParse(input).data?.id;
    try {
      const event = HubEventSchema.parse(input);
      if (!appliedIds.includes(event.id)) await applyEvent(context, serial, event);
    } catch (error) {
      const isDiscarded = isPermanentFailure(error);
      context.logger.error({ err: error, serial, eventId, isDiscarded }, 'Hub event failed');
      if (!isDiscarded) break;
    }
    if (eventId !== undefined) eventIds.push(eventId);
  }
  return eventIds;
}
