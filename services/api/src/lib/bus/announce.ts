import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Context } from '../../context';

/** What operations tell the open sockets, on whichever server those are. */
export const topics = {
  /** Events for each of a user's sockets, as JSON. */
  user: (userId: string) => `user:${userId}`,
  /** Events for one socket, as JSON. */
  connection: (connectionId: string) => `connection:${connectionId}`,
  /** Sessions of a user that have ended, as a JSON list of ids. */
  sessions: (userId: string) => `sessions:${userId}`,
  /** A hub's roster must be read again. */
  roster: (hubId: string) => `roster:${hubId}`,
  /** One of a hub's members has become busy or free. */
  availability: (hubId: string) => `availability:${hubId}`,
};

type Announcer = Pick<Context, 'bus'>;

/** Sends an event to every open socket of these users, whichever hub it is on. */
export function sendToUsers(
  { bus }: Announcer,
  userIds: Iterable<string>,
  event: ServerEvent,
): void {
  const message = Buffer.from(JSON.stringify(event));
  for (const userId of new Set(userIds)) bus.publish(topics.user(userId), message);
}

/** Sends an event to one socket, named by the `connectionId` of its `ready`. */
export function sendToConnection(
  { bus }: Announcer,
  connectionId: string,
  event: ServerEvent,
): void {
  bus.publish(topics.connection(connectionId), Buffer.from(JSON.stringify(event)));
}

export function announceHubChange(ctx: Announcer, hubId: string, userIds: Iterable<string>): void {
  ctx.bus.publish(topics.roster(hubId), Buffer.alloc(0));
  sendToUsers(ctx, userIds, { type: 'hub.changed', hubId });
}

export function announceEndedSessions(
  { bus }: Announcer,
  userId: string,
  sessionIds: string[],
): void {
  bus.publish(topics.sessions(userId), Buffer.from(JSON.stringify(sessionIds)));
}
