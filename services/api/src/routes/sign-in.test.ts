import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { requestCode, verifyCode } from '@goodcheck/contracts/accounts';
import { DAY, MINUTE } from '@goodcheck/rules/clock';
import { startServer } from '@goodcheck/test/support/server';

const server = await startServer();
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
  for (let round = 0; round < 6; round++) {
    const wrong = otherThan(await mailCode(email));
    for (let guess = 0; guess < 5; guess++)
      await assert.rejects(verify(email, wrong), { code: 'wrong_code' });
    clock.advance(10 * MINUTE);
  }
  await assert.rejects(verify(email, await mailCode(email)), { code: 'rate_limited' });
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
