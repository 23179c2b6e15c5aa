import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@goodcheck/rules/clock';
import { addCrew } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

test('old write records, invites and calls are cleared away, each in its own time', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const { owner, members } = await addCrew(server, ['Key Grip']);
  const socket = await openSocket(server, owner);
  const calleeId = members[0].id;
  socket.send({ type: 'call.invite', clientId: randomUUID(), calleeId, kind: 'voice' });
  socket.send({ type: 'call.end', callId: (await socket.next('call.state')).id });
  await socket.next('call.state', ({ endedAt }) => endedAt);

  const hasRows = async (table) => (await server.ctx.db.rows(`select from ${table}`)).length > 0;
  for (const [table, days] of Object.entries({ applied_writes: 31, invites: 70, calls: 270 })) {
    assert.ok(await hasRows(table), table);
    server.clock.advance(days * DAY);
    await until(async () => !(await hasRows(table)));
  }
});
