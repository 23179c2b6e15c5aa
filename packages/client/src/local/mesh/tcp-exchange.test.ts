import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { createSigner } from '@goodcheck/rules/passes';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { until } from '@goodcheck/test/support/until';
import { createGreeter } from './greeter';
import { HANDSHAKE_MS } from './links';
import { createDoor, sendOffer } from './tcp-exchange';

const [server, member, thief] = [1, 2, 3].map(() => createSigner(randomBytes(32).toString('hex')));
const [hubId, userId, from, to] = [1, 2, 3, 4].map(() => randomUUID());
const own = {
  papers: { serverKey: server.publicKey },
  roster: { hubId, version: 3, members: [{ userId }] },
};

const pass = {
  hubId,
  userId,
  deviceKey: member.publicKey,
  rosterVersion: 3,
  expiresAt: Date.UTC(2031, 0),
};
const said = { type: 'offer', sdp: 'v=0', from, to };
const offer = { pass: server.sign(pass), description: member.sign(said) };

/** A listening port that hands each valid offer back. Each call names the address it comes from. */
async function openDoor(t) {
  const clock = createManualClock();
  const greeter = createGreeter(clock, member, to);
  const door = createDoor(clock, (greeting) =>
    greeter.read(own, 'offer', greeting).then(() => greeting),
  );
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close() && door.close());

  async function call(address) {
    const socket = connect(listener.address().port, '127.0.0.1').on('error', () => undefined);
    const [accepted] = await once(listener, 'connection');
    void door.receive(Object.defineProperty(accepted, 'remoteAddress', { value: address }));
    return socket;
  }
  const isAnswered = async (address, greeting = offer) =>
    sendOffer(clock, await call(address), greeting).then(Boolean, () => false);
  return { clock, call, isAnswered };
}

test('only an offer to this device, signed with the key in a valid pass for this hub, is answered', async (t) => {
  const { isAnswered } = await openDoor(t);
  const withPass = (change) => ({ ...offer, pass: server.sign({ ...pass, ...change }) });
  const altered = (signed, before, after) => ({
    ...signed,
    text: signed.text.replace(before, after),
  });
  const refused = {
    'another hub’s pass': withPass({ hubId: randomUUID() }),
    'an expired pass': withPass({ expiresAt: Date.UTC(2029, 0) }),
    'a removed member’s pass': withPass({ userId: randomUUID(), rosterVersion: 2 }),
    'a home-made pass': { ...offer, pass: member.sign(pass) },
    'a copied pass': { ...offer, description: thief.sign(said) },
    'an altered pass': {
      pass: altered(offer.pass, member.publicKey, thief.publicKey),
      description: thief.sign(said),
    },
    'an altered description': { ...offer, description: altered(offer.description, 'v=0', 'v=1') },
    'an offer to another device': {
      ...offer,
      description: member.sign({ ...said, to: randomUUID() }),
    },
    'an answer': { ...offer, description: member.sign({ ...said, type: 'answer' }) },
  };
  for (const [name, greeting] of Object.entries(refused))
    assert.equal(await isAnswered(name, greeting), false, name);
  assert.equal(await isAnswered('member'), true);
  assert.equal(
    await isAnswered('newcomer', withPass({ userId: randomUUID(), rosterVersion: 4 })),
    true,
  );
});

test('junk is cut off at its first line or at 16 kB, and its address is shut out for 10 s', async (t) => {
  const { clock, call, isAnswered } = await openDoor(t);
  const junk = [
    'GET / HTTP/1.1\r\n',
    '{}\n',
    `${'['.repeat(9000)}\n`,
    'x'.repeat(16 * 1024 + 1),
    randomBytes(1e6),
  ];
  for (const [at, data] of junk.entries()) {
    const socket = (await call(`junk ${at}`)).resume();
    socket.write(data);
    await until(() => socket.destroyed);
    assert.equal(await isAnswered(`junk ${at}`), false);
  }
  assert.equal(await isAnswered('member'), true);
  clock.advance(HANDSHAKE_MS);
  assert.equal(await isAnswered('junk 0'), true);
});

test('at most 32 callers wait at once, each for at most 10 s', async (t) => {
  const { clock, call, isAnswered } = await openDoor(t);
  const silent = [];
  while (silent.length < 33) silent.push((await call(`silent ${silent.length}`)).resume());
  await until(() => silent[32].destroyed);
  assert.equal(silent.filter(({ destroyed }) => destroyed).length, 1);
  clock.advance(HANDSHAKE_MS);
  await until(() => silent.every(({ destroyed }) => destroyed));
  assert.equal(await isAnswered('member'), true);
});

test('on a slow phone, each signature is followed by a rest twice as long', async () => {
  const clock = createManualClock(0);
  const signedAt = [];
  const slow = { sign: () => signedAt.push(clock.now()) && clock.advance(30) };
  const greeter = createGreeter(clock, slow, from);
  for (let count = 0; count < 3; count++) void greeter.write(own, said);
  await until(() => signedAt.length === 3 || (signedAt.length > 0 && clock.advance(20)));
  assert.deepEqual(signedAt, [0, 90, 180]);
});
