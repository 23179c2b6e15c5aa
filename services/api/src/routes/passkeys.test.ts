import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteMe } from '@goodcheck/contracts/accounts';
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  startPasskeyCreation,
  startPasskeySignIn,
  verifyPasskey,
} from '@goodcheck/contracts/passkeys';
import { MINUTE } from '@goodcheck/rules/clock';
import { createAuthenticator } from '@goodcheck/test/fakes/authenticator';
import { addPerson } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';

const APPLE_APP_ID = 'ABCDE12345.app.goodcheck.radio';
const fingerprint = `FB:EF:FF:${'00:'.repeat(28)}01`;
const androidOrigin = 'android:apk-key-hash:--__AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAE';
const refused = { code: 'passkey_refused' };

const server = await startServer({
  env: { APPLE_APP_ID, ANDROID_CERT_FINGERPRINTS: fingerprint.toLowerCase() },
});
after(server.close);

const challenge = () => server.api.call(startPasskeySignIn);
const signIn = (credential) => server.api.call(verifyPasskey, { body: { credential } });
const register = ({ api }, credential) =>
  api.call(addPasskey, { body: { credential, deviceName: 'iPhone' } });

async function personWithPasskey() {
  const person = await addPerson(server, 'Key Grip');
  const key = createAuthenticator(server.url);
  await register(person, key.create(await person.api.call(startPasskeyCreation)));
  return { ...person, key };
}

test('a passkey signs in from the site and from the Android app', async () => {
  const { id, api, key } = await personWithPasskey();
  for (const origin of [server.url, androidOrigin]) {
    assert.equal((await signIn(key.sign({ ...(await challenge()), origin }))).user.id, id);
  }
  const { items } = await api.call(listPasskeys);
  assert.deepEqual(
    items.map(({ deviceName }) => deviceName),
    ['iPhone'],
  );
  assert.ok(items[0].lastUsedAt);
});

test('a challenge works once, for five minutes', async () => {
  const { key } = await personWithPasskey();
  const [used, late] = [key.sign(await challenge()), key.sign(await challenge())];
  await signIn(used);
  await assert.rejects(signIn(used), refused);
  server.clock.advance(5 * MINUTE);
  await assert.rejects(signIn(late), refused);
});

test('another site, an unverified user, a made-up challenge and another key are refused', async () => {
  const { key } = await personWithPasskey();
  for (const fault of [
    { origin: 'https://other.test' },
    { verified: false },
    { challenge: 'AAAA' },
  ]) {
    await assert.rejects(signIn(key.sign({ ...(await challenge()), ...fault })), refused);
  }
  const options = await challenge();
  const { response } = createAuthenticator(server.url).sign(options);
  await assert.rejects(signIn({ ...key.sign(options), response }), refused);
});

test('nobody registers with another’s challenge, another’s passkey or nonsense', async () => {
  const first = await personWithPasskey();
  const second = await addPerson(server, 'Gaffer');
  const own = () => second.api.call(startPasskeyCreation);
  const key = createAuthenticator(server.url);
  await assert.rejects(
    register(second, key.create(await first.api.call(startPasskeyCreation))),
    refused,
  );
  await assert.rejects(register(second, first.key.create(await own())), refused);
  const response = { clientDataJSON: 'AAAA', attestationObject: 'AAAA' };
  await assert.rejects(register(second, { ...key.create(await own()), response }), refused);
});

test('only its own user can remove a passkey, and it then fails', async () => {
  const { api, key } = await personWithPasskey();
  const stranger = await addPerson(server, 'Stranger');
  const params = { id: (await api.call(listPasskeys)).items[0].id };
  await stranger.api.call(removePasskey, { params });
  await signIn(key.sign(await challenge()));
  await api.call(removePasskey, { params });
  await assert.rejects(signIn(key.sign(await challenge())), refused);
});

test('an account has at most 20 passkeys', async () => {
  const person = await addPerson(server, 'Key Grip');
  const addOne = async () =>
    register(
      person,
      createAuthenticator(server.url).create(await person.api.call(startPasskeyCreation)),
    );
  await Promise.all(Array.from({ length: 20 }, addOne));
  await assert.rejects(addOne(), { code: 'invalid', message: /20 passkeys/ });
});

test('the passkey of a deleted account fails', async () => {
  const { api, key } = await personWithPasskey();
  await api.call(deleteMe);
  await assert.rejects(signIn(key.sign(await challenge())), refused);
});

test('the association files name the apps of the settings', async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  const apple = await read('apple-app-site-association');
  assert.deepEqual(apple.webcredentials.apps, [APPLE_APP_ID]);
  assert.deepEqual(apple.applinks.details, [
    { appIDs: [APPLE_APP_ID], components: [{ '/': '/join/*' }] },
  ]);
  const [android] = await read('assetlinks.json');
  assert.deepEqual(android.target.sha256_cert_fingerprints, [fingerprint]);
});
