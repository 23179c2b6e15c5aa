import type { Sql } from '../db/database';
import { MISSES_TO_END } from './events';

/** SQL: whether the hub of the `weather_sites` row named `s` has weather in its plan at time `$1`. */
export const S_HAS_WEATHER = `exists (
  select from memberships o join users u on u.id = o.user_id
  where o.hub_id = s.hub_id and o.role = 'owner'
    and greatest(u.pro_until, u.trial_ends_at) > $1)`;

/** Follows a hub's location. A new point is due at once, and its first answer ends the old one's alerts. */
export async function moveSite(
  tx: Sql,
  hubId: string,
  lat?: number | null,
  lon?: number | null,
): Promise<void> {
  if (typeof lat !== 'number' || typeof lon !== 'number') {
    await tx.rows('delete from weather_sites where hub_id = $1', [hubId]);
    return;
  }
  // The service takes no more than four decimals.
  const point = [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join();
  const [moved] = await tx.rows(
    `insert into weather_sites as s (hub_id, point) values ($1, $2)
     on conflict (hub_id) do update
       set point = $2, due_at = default, poll_id = null, failures = 0,
         checked_at = null, stale_since = null, covered = true
       where s.point <> $2
     returning hub_id`,
    [hubId, point],
  );
  if (moved)
    await tx.rows('update alerts set misses = $2 where hub_id = $1', [hubId, MISSES_TO_END]);
}

/** For hubs whose plan may just have gained weather. */
export async function pollSoon(tx: Sql, hubIds: string[]): Promise<void> {
  await tx.rows(
    'update weather_sites set due_at = default where hub_id = any($1) and poll_id is null',
    [hubIds],
  );
}
