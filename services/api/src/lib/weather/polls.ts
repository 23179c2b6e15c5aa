import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { SECOND } from '@goodcheck/rules/clock';
import { isAtLeast } from '@goodcheck/rules/weather';
import { dateIn, type Context } from '../../context';
import type { Sql } from '../db/database';
import type { Answer } from './answer';
import { TIMEOUT_MS } from './download';
import { reconcile, type WeatherEvent } from './events';
import { S_HAS_WEATHER } from './sites';

/** The service's rate limit clears in about this time. */
const RETRY_MS = 5 * SECOND;
const TRIES = 3;
/** If the server that claimed a point dies, another takes it over after this long. */
const CLAIM_MS = 3 * TIMEOUT_MS;

/** One request, made for every hub at its point. */
export interface Poll {
  id: string;
  point: string;
  hubIds: string[];
  /** When the next round is due. */
  nextAt: Date;
}

/** What a poll changed for one hub's members. */
export interface News {
  changed: boolean;
  /** Alerts that are new, back, or worse. */
  raisedIds: string[];
}

/**
 * Takes the points that have waited longest, so that no other server asks for them. Hubs whose plan
 * has no weather are put off by a round, or every look would have to pass over them all.
 */
export async function claimPolls(ctx: Context, count: number): Promise<Poll[]> {
  const id = randomUUID();
  const nextAt = dateIn(ctx, ctx.settings.WEATHER_POLL_SECONDS * SECOND);
  const points = await ctx.db.rows<Pick<Poll, 'point' | 'hubIds'>>(
    `with put_off as (
       update weather_sites set due_at = $5 where hub_id in (
         select hub_id from weather_sites s where due_at <= $1 and not ${S_HAS_WEATHER}
         for no key update skip locked)),
     due as (
       select point from weather_sites s where due_at <= $1 and ${S_HAS_WEATHER}
       order by due_at limit $2 for no key update skip locked),
     sharing as (
       select hub_id from weather_sites s
       where point in (select point from due) and ${S_HAS_WEATHER}
       for no key update skip locked),
     claimed as (
       update weather_sites set poll_id = $3, due_at = $4
       where hub_id in (select hub_id from sharing) returning point, hub_id)
     select point, array_agg(hub_id) as "hubIds" from claimed group by point`,
    [dateIn(ctx), count, id, dateIn(ctx, CLAIM_MS), nextAt],
  );
  return points.map((point) => ({ ...point, id, nextAt }));
}

/** Leaves the alerts as they are. A place that is not covered has none to go stale. */
export async function recordFailure(ctx: Context, poll: Poll, hubId: string): Promise<News> {
  const [site] = await ctx.db.rows<{ failures: number }>(
    `update weather_sites set poll_id = null, failures = failures + 1,
       stale_since = case when covered then coalesce(stale_since, checked_at, $3) end,
       due_at = least($4, case when (failures + 1) % $6 > 0 then $5::timestamptz end)
     where hub_id = $1 and poll_id = $2 returning failures`,
    [hubId, poll.id, dateIn(ctx), poll.nextAt, dateIn(ctx, RETRY_MS), TRIES],
  );
  return { changed: site?.failures === 1, raisedIds: [] };
}

function saveEvent(tx: Sql, hubId: string, event: WeatherEvent) {
  const { id, vtec, messageIds, replacedIds, misses, live, bulletin } = event;
  const { severity, ends } = bulletin;
  return tx.rows(
    `insert into alerts
       (id, hub_id, vtec, message_ids, replaced_ids, misses, live, severity, ends_at, bulletin)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     on conflict (id) do update set vtec = $3, message_ids = $4, replaced_ids = $5, misses = $6,
       live = $7, severity = $8, ends_at = $9, bulletin = $10`,
    [id, hubId, vtec, messageIds, replacedIds, misses, live, severity, ends, bulletin],
  );
}

const shownOf = (event?: WeatherEvent) => (event?.live ? event.bulletin : undefined);

export function recordAnswer(
  ctx: Context,
  poll: Poll,
  hubId: string,
  { covered, messages }: Answer,
): Promise<News> {
  return ctx.db.transaction(async (tx) => {
    const [site] = await tx.rows<{ changed: boolean }>(
      `select checked_at is null or failures > 0 or covered <> $3 as changed
       from weather_sites where hub_id = $1 and poll_id = $2 for no key update`,
      [hubId, poll.id, covered],
    );
    const news: News = { changed: site?.changed ?? false, raisedIds: [] };
    // The hub has moved or gone since the question was put.
    if (!site) return news;

    await tx.rows(
      `update weather_sites set poll_id = null, failures = 0, stale_since = null,
         checked_at = $2, due_at = $3, covered = $4
       where hub_id = $1`,
      [hubId, dateIn(ctx), poll.nextAt, covered],
    );
    const known = await tx.rows<WeatherEvent>(
      `select id, vtec, message_ids as "messageIds", replaced_ids as "replacedIds",
         misses, live, bulletin
       from alerts where hub_id = $1`,
      [hubId],
    );
    for (const event of reconcile(known, messages, ctx.clock.now())) {
      const stored = known.find(({ id }) => id === event.id);
      if (isDeepStrictEqual(event, stored)) continue;
      await saveEvent(tx, hubId, event);
      const [before, after] = [shownOf(stored), shownOf(event)];
      news.changed ||= !isDeepStrictEqual(before, after);
      if (after && !(before && isAtLeast(before.severity, after.severity)))
        news.raisedIds.push(event.id);
    }
    return news;
  });
}
