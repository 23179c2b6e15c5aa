import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCrew } from '../support/crew';
import { visitHub } from '../support/local';
import { fromRoot } from '../support/paths';
import { startServer } from '../support/server';
import { until } from '../support/until';
import { buildNetwork } from './lan/network';

const START_LIMIT_MS = 120_000;
const TEXT = 'Picture is up on stage four';
const JUNK = 'Junk for the listening port\n';

test('check 6: phones that start cold with no server find each other, and only they can listen', async (t) => {
  const server = await startServer();
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer']);
  const other = await addCrew(server);
  const visits = await Promise.all([
    ...[owner, ...members].map((person) => visitHub(server.url, person, hub.id)),
    visitHub(server.url, other.owner, other.hub.id),
  ]);
  await server.close();

  const network = await buildNetwork(t);
  const [a, b, c, stranger] = visits.map(({ storage, secrets }) => {
    // The stranger's pass for another hub is altered to name this hub and its owner.
    const stored = JSON.stringify({
      serverUrl: server.url,
      items: [...storage.items, ...secrets.items],
      hz: 1800,
    })
      .replaceAll(other.hub.id, hub.id)
      .replaceAll(other.owner.id, owner.id);
    const program = network.addHost(fromRoot('test/system/lan/phone.ts'), stored);
    const phone = { program, order: (...words) => program.send(words) };
    program.on('message', (status) => Object.assign(phone, status));
    return phone;
  });
  await until(
    () => [a, b, c].every(({ mode, peers }) => mode === 'local' && peers === 2),
    START_LIMIT_MS,
  );
  await until(() => stranger.found === 4, START_LIMIT_MS);

  a.order('press', 'key');
  a.order('write', TEXT);
  stranger.order('sendJunk', JUNK);
  await until(() =>
    [b, c].every(({ heard, talker, texts }) => heard && talker === 'First AD' && texts[0] === TEXT),
  );
  await until(() => stranger.hungUpOn === 3 && a.packets.length > 300);

  // No device is special: the talker's dies in mid-sentence, and the others carry on.
  a.program.kill('SIGKILL');
  await until(() => !b.talker && !c.talker);
  c.order('forget');
  await until(() => !c.heard);
  b.order('press', 'key');
  await until(() => c.heard && c.talker === 'Key Grip');

  assert.deepEqual([stranger.peers, stranger.heard, stranger.texts], [0, false, []]);
  const capture = network.capture();
  for (const plain of ['_goodcheck', 'a=fingerprint'])
    assert.ok(capture.includes(plain), `the capture has ${plain}`);
  assert.ok(capture.length > a.packets.join('').length, 'the capture has the speech');
  for (const secret of [
    TEXT,
    hub.name,
    hub.channels[0].name,
    'First AD',
    'Key Grip',
    'floor.request',
  ])
    assert.ok(!capture.includes(secret), `${secret} is not readable`);
  const speech = a.packets.filter(({ length }) => length >= 24);
  assert.ok(speech.length > 100 && speech.every((packet) => !capture.includes(packet, 0, 'hex')));
});
