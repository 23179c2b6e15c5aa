import {
  addReaction,
  listChanges,
  listChannelMessages,
  listThreadMessages,
  listThreads,
  markRead,
  removeReaction,
  searchMessages,
  sendMessage,
} from '@goodcheck/contracts/messages';
import { readChanges, readChannelHistory, readThread } from '../lib/messages/history';
import { postMessage } from '../lib/messages/post';
import { setReaction } from '../lib/messages/reactions';
import { readerOf } from '../lib/messages/readable';
import { markThreadRead, readThreadList } from '../lib/messages/unread';
import { search } from '../lib/search/search';
import type { Router } from '../plugins/router';

export function messageRoutes({ serve, ctx }: Router): void {
  serve(
    sendMessage,
    async ({ caller, params, body }) =>
      (await postMessage(ctx, caller.userId, params.id, body)).message,
  );
  serve(addReaction, ({ caller, params }) => setReaction(ctx, caller.userId, params, true));
  serve(removeReaction, ({ caller, params }) => setReaction(ctx, caller.userId, params, false));
  serve(markRead, ({ caller, params }) => markThreadRead(ctx, caller.userId, params.id));

  serve(listChannelMessages, ({ caller, params, query }) =>
    readChannelHistory(ctx, caller.userId, params.id, query),
  );
  serve(listThreads, async ({ caller, params }) =>
    readThreadList(ctx.db, await readerOf(ctx, caller.userId, params.id)),
  );
  serve(listThreadMessages, async ({ caller, params, query }) =>
    readThread(ctx.db, await readerOf(ctx, caller.userId, params.id), params.threadId, query),
  );
  serve(listChanges, async ({ caller, params, query }) =>
    readChanges(ctx.db, await readerOf(ctx, caller.userId, params.id), query.cursor),
  );
  serve(searchMessages, async ({ caller, params, query }) =>
    search(ctx.db, await readerOf(ctx, caller.userId, params.id), query),
  );
}
