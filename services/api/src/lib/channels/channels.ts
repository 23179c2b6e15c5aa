import {
  unusedColour,
  type Channel,
  type ChannelSettings,
  type createChannel,
  type updateChannel,
} from '@goodcheck/contracts/channels';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { channelsOpenTo, findMember } from '@goodcheck/rules/access';
import { CHANNEL_LIMIT_REASON, limitsAt } from '@goodcheck/rules/plans';
import type { Caller, Context } from '../../context';
import type { Sql } from '../db/database';
import { changeHub } from '../hubs/change-hub';
import { readRoster } from '../hubs/roster';

export async function hubIdOfChannel(sql: Sql, channelId: string): Promise<string> {
  const [row] = await sql.rows<{ id: string }>('select hub_id as id from channels where id = $1', [
    channelId,
  ]);
  if (!row) throw new Refusal('not_found');
  return row.id;
}

async function readChannel({ db, clock }: Context, caller: Caller, hubId: string, id: string) {
  const open = channelsOpenTo(await readRoster(db, hubId), caller.userId, clock.now());
  const channel = open.find((each) => each.id === id);
  if (!channel) throw new Refusal('not_found');
  return channel;
}

const otherIds = ({ channels }: Roster, channelId: string) =>
  channels.map(({ id }) => id).filter((id) => id !== channelId);

const renumber = (tx: Sql, ids: string[]) =>
  tx.rows('update channels set position = array_position($1::uuid[], id) where id = any($1)', [
    ids,
  ]);

async function applySettings(
  tx: Sql,
  roster: Roster,
  id: string,
  { name, colour, order, restricted, memberIds }: Partial<ChannelSettings>,
) {
  await tx.rows(
    `update channels set name = coalesce($2, name), colour = coalesce($3, colour),
       restricted = coalesce($4, restricted)
     where id = $1`,
    [id, name, colour, restricted],
  );
  if (order) await renumber(tx, otherIds(roster, id).toSpliced(order - 1, 0, id));
  if (!memberIds) return;
  if (!memberIds.every((userId) => findMember(roster, userId))) {
    throw new Refusal('invalid', 'Someone on that list is not in this hub.', 'memberIds');
  }
  await tx.rows('delete from channel_access where channel_id = $1', [id]);
  await tx.rows(
    `insert into channel_access (channel_id, hub_id, user_id)
     select $1, $2, unnest($3::uuid[]) on conflict do nothing`,
    [id, roster.hubId, memberIds],
  );
}

export async function addChannel(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId }, body: { clientId, ...settings } }: Parsed<typeof createChannel>,
): Promise<Channel> {
  const write = { action: 'add channel', clientId };
  const change = { hubId, least: 'admin', write } as const;
  const channelId = await changeHub(ctx, caller, change, async (tx, roster) => {
    const { channels, entitlement } = roster;
    if (channels.length >= limitsAt(entitlement, ctx.clock.now()).channels) {
      throw new Refusal('plan_limit', CHANNEL_LIMIT_REASON);
    }
    const { id } = await tx.one<{ id: string }>(
      'insert into channels (hub_id, name, colour, position) values ($1, $2, $3, $4) returning id',
      [hubId, settings.name, unusedColour(channels), channels.length + 1],
    );
    await applySettings(tx, roster, id, settings);
    return id;
  });
  return readChannel(ctx, caller, hubId, channelId);
}

export async function editChannel(
  ctx: Context,
  caller: Caller,
  { params: { id }, body: { clientId, ...settings } }: Parsed<typeof updateChannel>,
): Promise<Channel> {
  const hubId = await hubIdOfChannel(ctx.db, id);
  const write = { action: 'edit channel', clientId };
  await changeHub(ctx, caller, { hubId, least: 'admin', write }, (tx, roster) => {
    if (!roster.channels.some((each) => each.id === id)) throw new Refusal('not_found');
    return applySettings(tx, roster, id, settings);
  });
  return readChannel(ctx, caller, hubId, id);
}

export async function dropChannel(ctx: Context, caller: Caller, id: string): Promise<void> {
  const hubId = await hubIdOfChannel(ctx.db, id);
  await changeHub(ctx, caller, { hubId, least: 'admin' }, async (tx, roster) => {
    const rest = otherIds(roster, id);
    if (rest.length === 0) throw new Refusal('invalid', 'A hub needs at least one channel.');
    await tx.rows('delete from channels where id = $1', [id]);
    await renumber(tx, rest);
  });
}
