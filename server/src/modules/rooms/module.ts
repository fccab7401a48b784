import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { assertBelowLimit, ProblemError } from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { ServerModule } from '../../serverModule.js';
import { isSameName } from '../../text.js';
import { getRemovalImpact, prepareRemoval } from '../devices/service.js';
import { changeHubConfig } from '../hubs/service.js';
import { roomRoutes } from './routes.js';
import type { Room } from './schemas.js';
import { getRoom, listRooms } from './service.js';
import { rooms } from './tables.js';

async function saveRoom(transaction: Context, room: Room): Promise<Room> {
  const homeRooms = await listRooms(transaction, room.homeId);
  const otherRooms = homeRooms.filter(({ id }) => id !== room.id);
  assertBelowLimit('roomsPerHome', otherRooms.length);
  if (otherRooms.some(({ name }) => isSameName(name, room.name))) {
    throw new ProblemError(
      'roomNameTaken',
      `name must be unique in the home, received ${room.name}`,
    );
  }
  await transaction.db.insert(rooms).values(room).onDuplicateKeyUpdate({ set: room });
  emitHomeChanged(transaction, room.homeId, ['snapshot']);
  return room;
}

export const roomsModule: ServerModule = {
  routes: bindRoutes(roomRoutes, {
    createRoom: (context, { home, body }) =>
      changeHubConfig(context, home.id, (transaction) =>
        saveRoom(transaction, {
          ...body,
          id: createId(),
          homeId: home.id,
          isFrostWarningEnabled: true,
        }),
      ),
    updateRoom: (context, { home, params, body }) =>
      changeHubConfig(context, home.id, async (transaction) => {
        const room = await getRoom(transaction, home.id, params.roomId);
        return saveRoom(transaction, { ...room, ...body });
      }),
    async getRoomRemovalImpact(context, { home, params }) {
      const { id, homeId } = await getRoom(context, home.id, params.roomId);
      return getRemovalImpact(context, { kind: 'room', homeId, id });
    },
    deleteRoom: (context, { home, params }) =>
      changeHubConfig(context, home.id, async (transaction) => {
        const { id, homeId } = await getRoom(transaction, home.id, params.roomId);
        await prepareRemoval(transaction, { kind: 'room', homeId, id });
        await transaction.db.delete(rooms).where(eq(rooms.id, id));
      }),
  }),
};
