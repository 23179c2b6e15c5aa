import type { PhotoSize } from '@goodcheck/contracts/media';
import { Refusal } from '@goodcheck/contracts/refusals';
import { DAY } from '@goodcheck/rules/clock';
import { threadAccess, type Place } from '@goodcheck/rules/threads';
import { dateIn, type Context } from '../../context';
import { lockUser } from '../accounts/users';
import type { Sql } from '../db/database';
import { readRoster } from '../hubs/roster';
import { recode } from './recode';

export const UPLOADS_PER_DAY = 500;
/** Longer than a message stays queued, so that one whose photo is up can still be sent. */
const UNUSED_KEPT_MS = 2 * DAY;

async function requireQuota(ctx: Context, sql: Sql, userId: string): Promise<void> {
  const { count } = await sql.one<{ count: number }>(
    'select count(*)::int from photos where uploader_id = $1 and created_at > $2',
    [userId, dateIn(ctx, -DAY)],
  );
  if (count >= UPLOADS_PER_DAY) throw new Refusal('upload_quota');
}

export async function storePhoto(
  ctx: Context,
  userId: string,
  upload: unknown,
): Promise<{ imageKey: string }> {
  // Once to spare the work, and again under the lock, where it is exact.
  await requireQuota(ctx, ctx.db, userId);
  const { width, height, full, thumbnail } = await recode(upload);
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await requireQuota(ctx, tx, userId);
    return tx.one(
      `insert into photos (uploader_id, width, height, full_jpeg, thumbnail_jpeg, created_at)
       values ($1, $2, $3, $4, $5, $6) returning key as "imageKey"`,
      [userId, width, height, full, thumbnail, dateIn(ctx)],
    );
  });
}

/** Only the uploader can attach a photo. It is kept from clearing until the transaction ends. */
export async function requireOwnPhoto(tx: Sql, userId: string, key: string): Promise<void> {
  const [own] = await tx.rows(
    'select from photos where key = $1 and uploader_id = $2 for key share',
    [key, userId],
  );
  if (!own) throw new Refusal('not_found', 'That photo is not one of your uploads.', 'imageKey');
}

async function maySee({ db, clock }: Context, userId: string, key: string): Promise<boolean> {
  const [ownOrCrewAvatar] = await db.rows(
    `select from photos where key = $1 and uploader_id = $2
     union all
     select from users u join memberships theirs on theirs.user_id = u.id
       join memberships mine on mine.hub_id = theirs.hub_id and mine.user_id = $2
     where u.avatar_key = $1`,
    [key, userId],
  );
  if (ownOrCrewAvatar) return true;
  const places = await db.rows<Place & { hubId: string }>(
    `select hub_id as "hubId", channel_id as "channelId", dm_peer_ids as "dmPeerIds"
     from threads join memberships using (hub_id)
     where user_id = $2 and id in (select thread_id from messages where image_key = $1)`,
    [key, userId],
  );
  for (const place of places) {
    const roster = await readRoster(db, place.hubId);
    if (threadAccess(roster, userId, place, clock.now()) !== 'none') return true;
  }
  return false;
}

export async function readPhoto(
  ctx: Context,
  userId: string,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  if (!(await maySee(ctx, userId, key))) throw new Refusal('not_found');
  const [photo] = await ctx.db.rows<{ jpeg: Buffer }>(
    `select ${size === 'full' ? 'full_jpeg' : 'thumbnail_jpeg'} as jpeg from photos where key = $1`,
    [key],
  );
  if (!photo) throw new Refusal('not_found');
  return photo.jpeg;
}

export const clearUnusedPhotos = (ctx: Context): Promise<unknown> =>
  ctx.db.rows(
    `delete from photos where created_at < $1
       and not exists (select from messages where image_key = key)
       and not exists (select from users where avatar_key = key)`,
    [dateIn(ctx, -UNUSED_KEPT_MS)],
  );
