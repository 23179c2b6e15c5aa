import { SECOND } from '@goodcheck/rules/clock';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import { keepWatch, WATCH_MS } from '../upkeep/watch';
import { alertFor, readActiveAlerts } from './alerts';
import { readAnswer, type Answer } from './answer';
import { createDownloader } from './download';
import { claimPolls, recordAnswer, recordFailure, type News, type Poll } from './polls';

/** Requests go no faster than it takes to fit this many in a round: ten a second, by default. */
const POINTS_PER_ROUND = 3000;
const MAX_BURST = 25;
/** Of the database's connections, so that crews never wait behind the weather. */
const WRITERS = 2;

async function tellMembers(ctx: Context, hubId: string, { changed, raisedIds }: News) {
  if (!changed) return;
  for (const row of await readActiveAlerts(ctx, [hubId])) {
    if (!raisedIds.includes(row.eventId)) continue;
    for (const userId of row.awaited)
      sendToUsers(ctx, [userId], { type: 'alert.new', ...alertFor(userId, row) });
  }
  const { memberIds } = await ctx.db.one<{ memberIds: string[] }>(
    'select array(select user_id from memberships where hub_id = $1) as "memberIds"',
    [hubId],
  );
  sendToUsers(ctx, memberIds, { type: 'alerts.changed', hubId });
}

/** Asks the weather service about each Pro hub's location as it falls due. Gives the way to stop. */
export function startPoller(ctx: Context): () => Promise<void> {
  const { NWS_URL, WEATHER_POLL_SECONDS } = ctx.settings;
  const looksPerRound = (WEATHER_POLL_SECONDS * SECOND) / WATCH_MS;
  const burst = Math.min(MAX_BURST, Math.ceil(POINTS_PER_ROUND / looksPerRound));
  const downloader = createDownloader(ctx);
  const write = pLimit(WRITERS);
  const underWay = new Set<Promise<unknown>>();
  let stopping = false;

  async function ask(point: string): Promise<Answer | undefined> {
    try {
      const url = `${NWS_URL}/alerts/active?point=${point}`;
      const { status, data } = await downloader.get(url, 'application/geo+json');
      return readAnswer(status, data.toString());
    } catch (error) {
      if (!stopping) ctx.log.warn(`The weather service failed: ${(error as Error).message}`);
      return undefined;
    }
  }

  async function settle(poll: Poll, hubId: string, answer?: Answer) {
    try {
      const news = await (answer
        ? recordAnswer(ctx, poll, hubId, answer)
        : recordFailure(ctx, poll, hubId));
      await tellMembers(ctx, hubId, news);
    } catch (err) {
      ctx.log.warn({ err }, 'A weather poll could not be recorded');
    }
  }

  const stopWatch = keepWatch(ctx, async function pollDuePoints() {
    for (const poll of await claimPolls(ctx, burst)) {
      const work = ask(poll.point)
        .then((answer) => write.map(poll.hubIds, (hubId) => settle(poll, hubId, answer)))
        .finally(() => underWay.delete(work));
      underWay.add(work);
    }
  });

  return async () => {
    stopping = true;
    await stopWatch();
    downloader.close();
    await Promise.all(underWay);
  };
}
