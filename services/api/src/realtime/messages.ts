import { Refusal } from '@goodcheck/contracts/refusals';
import type { Context } from '../context';
import { postMessage } from '../lib/messages/post';
import type { Feature } from './feature';

export const messagesFeature = (ctx: Context): Feature => ({
  events: {
    async 'message.send'({ caller, room, send }, event) {
      if (!room) throw new Refusal('not_found', 'This socket is on none of your hubs.');
      const { message, repeat } = await postMessage(ctx, caller.userId, room.hubId, event);
      if (repeat) send({ type: 'message.new', ...message });
    },
  },
});
