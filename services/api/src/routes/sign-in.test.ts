import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createApi } from '@goodcheck/client/core/api';
import { requestCode, verifyCode } from '@goodcheck/contracts/accounts';
import { DAY, MINUTE } from '@goodcheck/rules/clock';
import { race } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';

const server = await startServer({ env: { TRUST_PROXY: 'loopback' } });
after(server.close);
const { api, clock, mailbox } = server;

const newAddress = () => `${randomUUID()}@crew.test`;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const verify = (email, code, displayName = 'Key Grip') =>
  api.call(verifyCode, { body: { email, code, displayName } });

async function mailCode(email) {
  await api.call(requestCode, { body: { email } });
  return mailbox.codeFor(email);
}

/** Someone who signs in as `email`, and whom the proxy reports at `ip`. */
function visitor(email, ip) {
  const { http, call } = createApi(server.url);
  http.defaults.headers['x-forwarded-for'] = ip;
  return {
    ask: () => call(requestCode, { body: { email } }).then(() => mailbox.codeFor(email)),
    enter: (code) => call(verifyCode, { body: { email, code, displayName: 'Key Grip' } }),
  };
}

/** Asks for codes and guesses wrong until every limit has refused it. Counts the guesses judged. */
async function pester({ ask, enter }) {
  let judged = 0;
  for (let round = 0; round < 7; round++) {
    const outcomes = await race(Array.from({ length: 6 }, () => enter(neverMailed())));
    judged += outcomes.wrong_code ?? 0;
    await race([ask()]);
  }
  await assert.rejects(ask(), { code: 'rate_limited' });
  return judged;
}

function neverMailed() {
  let code = 100_000;
  while (mailbox.mail.some(({ text }) => text.includes(code))) code++;
  return String(code);
}

test('a new address is told so, and its code then makes the account', async () => {
  const email = newAddress();
  const code = await mailCode(email);
  await assert.rejects(api.call(verifyCode, { body: { email, code } }), {
    code: 'no_account',
    status: 404,
  });
  const { user } = await verify(email, code, '  Key   Grip ');
  assert.equal(user.displayName, 'Key Grip');

  const again = await verify(email, await mailCode(email), 'Another Name');
  assert.deepEqual(again.user, user);
});

test('letter case and stray spaces lead to the same account', async () => {
  const email = newAddress();
  const { user } = await verify(email, await mailCode(email));
  await api.call(requestCode, { body: { email: ` ${email.toUpperCase()}\n` } });
  const spaced = mailbox.codeFor(email).replace(/.../, ' $& ');
  assert.equal((await verify(`${email.replace('crew', 'Crew')} `, spaced)).user.id, user.id);
});

test('neither a code nor a token is stored as it is', async () => {
  const email = newAddress();
  const { db } = server.ctx;
  const code = await mailCode(email);
  const pending = await db.one('select * from sign_in_codes where email = $1', [email]);
  const { token, user } = await verify(email, code);
  const session = await db.one('select * from sessions where user_id = $1', [user.id]);

  assert.equal(pending.code_hash.length, 32);
  assert.ok(!pending.code_hash.includes(code));
  assert.ok(!Object.values(session).join().includes(token));
  assert.notEqual(session.token_hash.toString('base64url'), token);
});

test('a code works once, even when sent five times at once', async () => {
  const email = newAddress();
  const code = await mailCode(email);
  const tries = await Promise.allSettled(Array.from({ length: 5 }, () => verify(email, code)));
  assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
  await assert.rejects(verify(email, code), { code: 'code_expired', field: 'code' });
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newAddress(), newAddress()];
  const codes = [await mailCode(early), await mailCode(late)];
  clock.advance(9 * MINUTE);
  await verify(early, codes[0]);
  clock.advance(MINUTE);
  await assert.rejects(verify(late, codes[1]), { code: 'code_expired' });
});

test('a code allows five wrong guesses, however fast they come', async () => {
  const email = newAddress();
  const code = await mailCode(email);
  const tries = await Promise.allSettled(
    Array.from({ length: 20 }, () => verify(email, otherThan(code))),
  );
  assert.equal(tries.filter(({ reason }) => reason.code === 'wrong_code').length, 5);
  await assert.rejects(verify(email, code), { code: 'code_expired' });
  await verify(email, await mailCode(email));
});

test('new codes do not buy endless guesses', async () => {
  const email = newAddress();
  for (let round = 0; round < 4; round++) {
    const wrong = otherThan(await mailCode(email));
    for (let guess = 0; guess < 5; guess++)
      await assert.rejects(verify(email, wrong), { code: 'wrong_code' });
    clock.advance(10 * MINUTE);
  }
  await assert.rejects(verify(email, await mailCode(email)), {
    code: 'rate_limited',
    message: /in 24 hours/,
  });
  clock.advance(DAY);
  await verify(email, await mailCode(email));
});

test('an address is mailed five times in ten minutes, and its last code still works', async () => {
  const email = newAddress();
  for (let sent = 0; sent < 5; sent++) await mailCode(email);
  await assert.rejects(mailCode(email.toUpperCase()), { status: 429, message: /in 10 min/ });
  await verify(email, mailbox.codeFor(email));
  clock.advance(10 * MINUTE);
  await mailCode(email);
});

test('a new code replaces the one that was asked for from the same network', async () => {
  const user = visitor(newAddress(), '198.51.100.7');
  const [first, second] = [await user.ask(), await user.ask()];
  await assert.rejects(user.enter(first), { code: 'wrong_code' });
  await user.enter(second);
});

for (const [where, ips] of Object.entries({
  'one IPv4 address': ['203.0.113.9', '::ffff:203.0.113.9'],
  'all over an IPv6 /48': ['2001:db8:1::1', '2001:db8:1:ff00::2'],
})) {
  test(`a stranger at ${where} neither spoils a user’s code nor keeps a new one from them`, async () => {
    const email = newAddress();
    const user = visitor(email, '2001:db8:2::1');
    const code = await user.ask();
    assert.ok((await pester(visitor(email, ips[0]))) <= 20);
    assert.equal(await pester(visitor(email, ips[1])), 0);
    await user.enter(code);

    const next = await user.ask();
    await assert.rejects(user.enter(neverMailed()), { code: 'wrong_code' });
    await user.enter(next);
  });
}

test('a stranger’s email in between misleads nobody, nor does a change of network', async () => {
  for (const [entersFrom, which] of [
    ['198.51.100.7', 1],
    ['192.0.2.4', 0],
    ['192.0.2.4', 1],
  ]) {
    const email = newAddress();
    const codes = [
      await visitor(email, '198.51.100.7').ask(),
      await visitor(email, '203.0.113.9').ask(),
    ];
    assert.equal((await visitor(email, entersFrom).enter(codes[which])).user.email, email);
  }
});

test('all networks together get 100 tries a day at one address, and 25 emails in ten minutes', async () => {
  const email = newAddress();
  const networks = Array.from({ length: 12 }, (_, at) => visitor(email, `203.0.113.${at + 1}`));
  let judged = 0;
  for (const { ask, enter } of [...networks, ...networks]) {
    const wrong = otherThan(await ask());
    judged += (await race(Array.from({ length: 6 }, () => enter(wrong)))).wrong_code ?? 0;
  }
  assert.equal(judged, 100);
  const fresh = visitor(email, '198.51.100.7');
  await assert.rejects(fresh.enter(await fresh.ask()), { code: 'rate_limited' });

  clock.advance(DAY);
  await fresh.enter(await fresh.ask());
  clock.advance(10 * MINUTE);
  const asked = networks.flatMap(({ ask }) => Array.from({ length: 5 }, ask));
  assert.deepEqual(await race(asked), { done: 25, rate_limited: 35 });
});

test('a guess that could match two codes counts as two tries', async () => {
  const email = newAddress();
  const [first, second] = [visitor(email, '203.0.113.1'), visitor(email, '203.0.113.2')];
  for (let round = 0; round < 2; round++) {
    await Promise.all([first.ask(), second.ask()]);
    const guesses = Array.from({ length: 5 }, () => first.enter(neverMailed()));
    assert.deepEqual(await race(guesses), { wrong_code: 5 });
  }
  await assert.rejects(first.enter(await first.ask()), { code: 'rate_limited' });
});

test('100 people behind one IP address all sign in at once', async () => {
  const sessions = await Promise.all(
    Array.from({ length: 100 }, newAddress).map(async (email) =>
      verify(email, await mailCode(email)),
    ),
  );
  assert.equal(new Set(sessions.map(({ user }) => user.id)).size, 100);
});

test('what is not one address is refused at its field, and nothing is mailed', async () => {
  const before = mailbox.mail.length;
  for (const email of [
    '',
    'grip',
    'a@crew.test,b@crew.test',
    'a@crew.test\r\nBcc: b@crew.test',
    'a\0@crew.test',
  ]) {
    await assert.rejects(mailCode(email), { code: 'invalid', field: 'email' });
  }
  assert.equal(mailbox.mail.length, before);
});

test('mail that cannot be sent is reported, and uses up no resend', async (t) => {
  const cutOff = await startServer();
  t.after(cutOff.close);
  await cutOff.mailbox.close();
  cutOff.ctx.log.level = 'silent';
  const body = { email: newAddress() };
  for (let tries = 0; tries < 6; tries++)
    await assert.rejects(cutOff.api.call(requestCode, { body }), { code: 'mail_failed' });
});
