import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assembleApp } from '@goodcheck/api/app';
import { getMe } from '@goodcheck/contracts/accounts';
import { addPerson } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { cloudPanel } from './cloud-panel';

test('cutting the cloud closes sockets and refuses requests, until it is restored', async (t) => {
  const server = await startServer();
  const { app, ctx } = await assembleApp(server.ctx.settings, { clock: server.clock });
  t.after(() => app.close().then(server.close));
  const { buttons } = cloudPanel(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const person = await addPerson({ ctx, url }, 'Key Grip');
  const socket = await openSocket({ url }, person);

  buttons['Cut the cloud']();
  await socket.closed;
  await assert.rejects(person.api.call(getMe), { code: 'unreachable' });
  await assert.rejects(openSocket({ url }, person));

  buttons['Restore the cloud']();
  assert.equal((await openSocket({ url }, person)).ready.userId, person.id);
});
