import { CLOSE_MISUSE } from '@goodcheck/contracts/close-codes';
import { MAX_SOCKETS } from '@goodcheck/contracts/link';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Connection } from './connection';
import type { Feature } from './feature';

const PONG = JSON.stringify({ type: 'pong' } satisfies ServerEvent);

export function linkFeature(): Feature {
  const socketsByUser = new Map<string, number>();

  function count({ caller: { userId } }: Connection, change: 1 | -1) {
    const sockets = (socketsByUser.get(userId) ?? 0) + change;
    if (sockets > 0) socketsByUser.set(userId, sockets);
    else socketsByUser.delete(userId);
    return sockets;
  }

  return {
    events: {
      ping: ({ wire }) => wire.sendText(PONG),
      hello() {
        throw new Refusal('invalid', 'This socket has already said hello. Open another.');
      },
    },
    arrived(connection) {
      if (count(connection, 1) > MAX_SOCKETS)
        connection.wire.close(CLOSE_MISUSE, 'Too many sockets');
    },
    left: (connection) => void count(connection, -1),
  };
}
