import { every, type Cancel } from '@goodcheck/rules/clock';
import type { Context } from '../context';
import { answerCall, checkCall, endCall, passSignal, resumeCall } from '../lib/calls/calls';
import { inviteToCall } from '../lib/calls/invite';
import { VOUCH_MS, vouchFor } from '../lib/calls/watch';
import type { Connection } from './connection';
import type { Feature } from './feature';

export function callsFeature(ctx: Context): Feature {
  const vouching = new WeakMap<Connection, Cancel>();

  const vouch = ({ id }: Connection, open: boolean) =>
    void vouchFor(ctx, id, open).catch((err: unknown) =>
      ctx.log.debug({ err }, 'A call could not be kept'),
    );

  /** For a socket that may come to hold a call. */
  function kept(connection: Connection) {
    if (!vouching.has(connection))
      vouching.set(
        connection,
        every(ctx.clock, VOUCH_MS, () => vouch(connection, true)),
      );
    return connection;
  }

  return {
    events: {
      'call.invite': (connection, invite) =>
        inviteToCall(ctx, kept(connection), { ...invite, hubId: connection.room?.hubId }),
      'call.answer': (connection, answer) => answerCall(ctx, kept(connection), answer),
      'call.resume': (connection, { callId }) => resumeCall(ctx, kept(connection), callId),
      'call.end': (connection, end) => endCall(ctx, connection, end),
      'call.check': (connection, { callId }) => checkCall(ctx, connection, callId),
      'call.signal': (connection, signal) => passSignal(ctx, connection, signal),
    },
    left(connection) {
      const stop = vouching.get(connection);
      if (!stop) return;
      stop();
      vouch(connection, false);
    },
  };
}
