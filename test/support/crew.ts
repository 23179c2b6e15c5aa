import { randomUUID } from 'node:crypto';
import { dateIn } from '@goodcheck/api/context';
import { startSession } from '@goodcheck/api/lib/accounts/sessions';
import { createApi, type Api } from '@goodcheck/client/core/api';
import type { Session } from '@goodcheck/contracts/accounts';
import { createHub, getHub, type Hub } from '@goodcheck/contracts/hubs';
import { acceptInvite, createInvite } from '@goodcheck/contracts/invites';
import { DAY } from '@goodcheck/rules/clock';
import type { TestServer } from './server';

export interface Person extends Session {
  id: string;
  email: string;
  api: Api;
}

type Host = Pick<TestServer, 'ctx' | 'url'>;

/** A signed-in account, made without the round trip by mail. */
export async function addPerson(
  { ctx, url }: Host,
  displayName: string,
  { pro = false } = {},
): Promise<Person> {
  const email = `${randomUUID()}@crew.test`;
  const { id } = await ctx.db.one<{ id: string }>(
    'insert into users (email, display_name, created_at, pro_until) values ($1, $2, $3, $4) returning id',
    [email, displayName, dateIn(ctx), pro ? dateIn(ctx, 3650 * DAY) : null],
  );
  const session = await startSession(ctx, ctx.db, id, 'Test device');
  return { ...session, id, email, api: createApi(url, session) };
}

/** The same person, signed in on another device. */
export async function addSession({ ctx, url }: Host, person: Person): Promise<Person> {
  const session = await startSession(ctx, ctx.db, person.id, 'Another test device');
  return { ...person, ...session, api: createApi(url, session) };
}

export async function join(admin: Person, hubId: string, ...people: Person[]): Promise<void> {
  const { code } = await admin.api.call(createInvite, {
    params: { id: hubId },
    body: { clientId: randomUUID() },
  });
  for (const person of people) await person.api.call(acceptInvite, { params: { code } });
}

export interface Crew {
  hub: Hub;
  owner: Person;
  members: Person[];
}

/** "Harbor Lights", a film hub owned by "First AD", with a member for each of `names`. */
export async function addCrew(
  server: Host,
  names: string[] = [],
  { pro = false } = {},
): Promise<Crew> {
  const owner = await addPerson(server, 'First AD', { pro });
  const { id } = await owner.api.call(createHub, {
    body: { clientId: randomUUID(), name: 'Harbor Lights', templateId: 'film' },
  });
  const members = await Promise.all(names.map((name) => addPerson(server, name)));
  await join(owner, id, ...members);
  return { hub: await owner.api.call(getHub, { params: { id } }), owner, members };
}

/** What a browser has stored, by key, once this person has signed in and opened this hub. */
export const storedFor = (as?: Session, hubId?: string): Record<string, unknown> => ({
  ...(as && { session: { token: as.token, user: as.user } }),
  ...(hubId && { 'private/hub': { hubId } }),
});
