import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { requireFound } from '../../http/problemError.js';
import type { Room } from './schemas.js';
import { rooms } from './tables.js';

export function listRooms({ db }: Context, homeId: string): Promise<Room[]> {
  return db.select().from(rooms).where(eq(rooms.homeId, homeId)).orderBy(rooms.id);
}

export async function getRoom({ db }: Context, homeId: string, roomId: string): Promise<Room> {
  const [room] = await db
    .select()
    .from(rooms)
    .where(and(eq(rooms.homeId, homeId), eq(rooms.id, roomId)));
  return requireFound(room, 'room', roomId);
}
