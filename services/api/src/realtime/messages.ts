import type { Context } from '../context';
import { postMessage } from '../lib/messages/post';
import { requireRoom } from './connection';
import type { Feature } from './feature';

export const messagesFeature = (ctx: Context): Feature => ({
  events: {
    async 'message.send'(connection, event) {
      const { caller, send } = connection;
      const { hubId } = requireRoom(connection);
      const { message, repeat } = await postMessage(ctx, caller.userId, hubId, event);
      if (repeat) send({ type: 'message.new', ...message });
    },
  },
});
