import { randomUUID } from 'node:crypto';
import { createApi } from '@goodcheck/client/core/api';
import { updateChannel } from '@goodcheck/contracts/channels';
import { createInvite } from '@goodcheck/contracts/invites';
import { removeMember, setRole } from '@goodcheck/contracts/members';
import { addCrew, addPerson, join, type Person } from './crew';
import type { TestServer } from './server';

/** A Pro hub with room to grow, and one caller of each kind, from the least trusted to the most. */
export async function setScene(server: TestServer) {
  const names = ['Day Player', 'Gate Kiosk', 'Key Grip', 'Second AD'];
  const { hub, owner, members } = await addCrew(server, names, { pro: true });
  const [removed, kiosk, member, admin] = members as [Person, Person, Person, Person];
  const [channelId, restrictedId] = hub.channels.map(({ id }) => id) as [string, string];
  const { id } = hub;
  const { call } = owner.api;

  const newInvite = () => call(createInvite, { params: { id }, body: { clientId: randomUUID() } });
  const oldInvite = await newInvite();
  await call(removeMember, { params: { id, userId: removed.id } });
  await call(setRole, { params: { id, userId: admin.id }, body: { role: 'admin' } });
  await call(updateChannel, { params: { id: restrictedId }, body: { restricted: true } });
  await server.ctx.db.rows('delete from channels where hub_id = $1 and position > 2', [id]);
  await server.ctx.db.rows('update users set shared = true, email = null where id = $1', [
    kiosk.id,
  ]);

  const nobody = { id: randomUUID(), token: '', api: createApi(server.url) };
  const stranger = await addPerson(server, 'Stranger');
  return {
    callers: { nobody, stranger, removed, kiosk, member, admin, owner },
    owner,
    hub,
    /** The hub's. */
    id,
    channelId,
    /** A channel that only the admins may open. */
    restrictedId,
    /** Made before the removal. */
    oldInvite,
    newInvite,
    /** Someone to act on. */
    async newMember() {
      const person = await addPerson(server, 'Set Medic');
      await join(owner, id, person);
      return person;
    },
  };
}
