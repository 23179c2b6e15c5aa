import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { createLan } from './lan';

test('Android is bound to Wi-Fi only while connections are being made, even ones that fail', async () => {
  const bindings = [];
  const lan = createLan(net, assert.fail, { bindToWifi: (on) => bindings.push(on) > 0 });
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const neighbour = { name: 'phone', ...server.address() };

  for (const socket of await Promise.all([lan.connect(neighbour), lan.connect(neighbour)]))
    socket.destroy();
  server.close();
  await assert.rejects(lan.connect(neighbour), { code: 'ECONNREFUSED' });
  assert.deepEqual(bindings, [true, false, true, false]);
});
