import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import { requireFound } from '../../http/problemError.js';
import type { Room } from './schemas.js';
import { rooms } from './tables.js';

export const listRooms = defineBatchedQuery<Room>((db, homeIds) =>
  db
    .select({ key: rooms.homeId, row: rooms })
    .from(rooms)
    .where(inArray(rooms.homeId, homeIds))
    .orderBy(rooms.homeId, rooms.id),
);

export async function getRoom({ db }: Context, homeId: string, roomId: string): Promise<Room> {
  const [room] = await db
    .select()
    .from(rooms)
    .where(and(eq(rooms.homeId, homeId), eq(rooms.id, roomId)));
  return requireFound(room, 'room', roomId);
}
