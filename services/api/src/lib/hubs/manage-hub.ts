import type { Parsed } from '@goodcheck/contracts/endpoint';
import type { updateHub } from '@goodcheck/contracts/hubs';
import type { Caller, Context } from '../../context';
import { moveSite } from '../weather/sites';
import { changeHub } from './change-hub';

export function editHub(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId }, body: { clientId, name, lat, lon } }: Parsed<typeof updateHub>,
): Promise<void> {
  const write = { action: 'edit hub', clientId };
  return changeHub(ctx, caller, { hubId, least: 'admin', write }, async (tx) => {
    if (name) await tx.rows('update hubs set name = $2 where id = $1', [hubId, name]);
    if (lat !== undefined) {
      await tx.rows('update hubs set lat = $2, lon = $3 where id = $1', [hubId, lat, lon]);
      await moveSite(tx, hubId, lat, lon);
    }
  });
}

export function dropHub(ctx: Context, caller: Caller, hubId: string): Promise<void> {
  return changeHub(ctx, caller, { hubId, least: 'owner' }, async (tx) => {
    await tx.rows('delete from hubs where id = $1', [hubId]);
  });
}
