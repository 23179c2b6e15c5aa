import assert from 'node:assert/strict';
import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApi } from '@goodcheck/client/core/api';
import { listSessions, signOut, verifyCode } from '@goodcheck/contracts/accounts';
import { addSession } from '@goodcheck/test/support/crew';
import { createDatabase } from '@goodcheck/test/support/postgres';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { openDatabase } from './lib/db/database';
import { migrate } from './migrate';

/** Release 0.1.0 has the migrations up to `0010_weather`. */
const RELEASED = 9;
const APP_SECRET = randomBytes(32).toString('hex');

/** A server on a database that had `rows` put in it under that release's tables. */
async function upgradeFrom(t, rows) {
  const database = await createDatabase();
  await migrate(database.url, RELEASED);
  const db = openDatabase(database.url, console);
  assert.equal((await db.one('select max(name) from migrations')).max, '0010_weather');
  for (const [statement, ...values] of rows) await db.rows(statement, values);
  await db.close();
  const server = await startServer({ env: { DATABASE_URL: database.url, APP_SECRET } });
  t.after(() => server.close().then(database.drop));
  return server;
}

test('sessions of release 0.1.0 stay signed in, and each can end its own pass', async (t) => {
  const [userId, hubId] = [randomUUID(), randomUUID()];
  const server = await upgradeFrom(t, [
    [`insert into users (id, display_name, created_at) values ($1, 'Gaffer', now())`, userId],
    [`insert into hubs (id, name, created_at) values ($1, 'Harbor Lights', now())`, hubId],
    [`insert into memberships values ($1, $2, 'owner', now())`, hubId, userId],
    ...['phone', 'laptop'].map((name) => [
      `insert into sessions (user_id, token_hash, device_name, created_at)
       values ($1, sha256(convert_to($2, 'utf8')), $2, now())`,
      userId,
      name,
    ]),
  ]);
  const phone = createApi(server.url, { token: 'phone' });
  const { items } = await phone.call(listSessions);
  assert.deepEqual(
    items.map(({ deviceName }) => deviceName),
    ['phone', 'laptop'],
  );

  const laptop = await openSocket(server, { token: 'laptop' }, hubId);
  const deviceKey = randomBytes(32).toString('hex');
  laptop.send({ type: 'peer.join', deviceId: randomUUID(), deviceKey });
  assert.equal(JSON.parse((await laptop.next('peer.pass')).pass.text).sessionNumber, 2);
  await addSession(server, { id: userId });
  await phone.call(signOut);
  const { sessions } = JSON.parse((await laptop.next('peer.roster')).roster.text);
  assert.deepEqual(sessions, { [userId]: { begun: 3, live: [2, 3] } });
});

test('a code that release 0.1.0 mailed still works, with the guesses that it had left', async (t) => {
  const emails = ['grip@crew.test', 'gaffer@crew.test'];
  const server = await upgradeFrom(
    t,
    emails.map((email) => [
      `insert into sign_in_codes values ($1, $2, 4, now() + interval '10 minutes')`,
      email,
      createHmac('sha256', APP_SECRET).update(`["${email}","123456"]`).digest(),
    ]),
  );
  const enter = (email, code) =>
    server.api.call(verifyCode, { body: { email, code, displayName: 'Key Grip' } });
  assert.equal((await enter(emails[0], '123456')).user.email, emails[0]);
  await assert.rejects(enter(emails[1], '654321'), { code: 'wrong_code' });
  await assert.rejects(enter(emails[1], '123456'), { code: 'code_expired' });
});
