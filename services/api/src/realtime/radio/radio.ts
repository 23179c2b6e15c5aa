import { randomInt } from 'node:crypto';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Feature } from '../feature';

export const radioFeature = (): Feature => ({
  events: {
    async tune(connection, { channelId, monitored }) {
      await connection.room?.settled();
      connection.room?.tune(connection, { channelId, monitored });
    },
    async 'floor.request'(connection, { type, transmission = randomInt(2 ** 32), ...wish }) {
      await connection.room?.settled();
      const { id, caller, room } = connection;
      if (room) {
        await room.air.request({ ...wish, transmission, deviceId: id, userId: caller.userId });
        return;
      }
      const { body } = new Refusal('not_found');
      connection.send({ type: 'floor.refused', channelId: wish.channelId, transmission, ...body });
    },
    'floor.release': ({ id, room }, only) => room?.air.release(id, only),
    'floor.heard': (connection, { transmission }) =>
      connection.room?.air.acknowledge(connection, transmission),
  },
  frame: (from, frame, arrivedAt) => from.room?.air.transmit(from, frame, arrivedAt),
  left: ({ id, room }) => room?.air.release(id),
  roomChanged: ({ connections, air }) => connections.forEach(air.brief),
});
