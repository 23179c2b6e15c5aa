import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://localhost/goodcheck',
  PUBLIC_URL: 'https://radio.example.com/',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'radio@example.com',
};
const [FORGED, CREW, OUTSIDER] = ['192.0.2.1', '198.51.100.1', '203.0.113.1'];

async function addressSeen(TRUST_PROXY, remoteAddress) {
  const app = Fastify({ trustProxy: readSettings({ ...required, TRUST_PROXY }).TRUST_PROXY });
  app.get('/', ({ ip }) => ip);
  const headers = { 'x-forwarded-for': `${FORGED}, ${CREW}` };
  return (await app.inject({ url: '/', remoteAddress, headers })).body;
}

test('each missing setting is named on a line of its own', () => {
  assert.throws(
    () => readSettings({ SMTP_URL: ' ' }),
    ({ message }) => String(message.match(/^\w+/gm)) === String(Object.keys(required)),
  );
});

test('a proxy is trusted by its address, or as any private one, and nobody beyond it is', async () => {
  for (const value of ['true', 'TRUE', '1', '10.0.0.2', 'loopback, 10.0.0.0/8']) {
    assert.equal(await addressSeen(value, '10.0.0.2'), CREW, value);
    assert.equal(await addressSeen(value, OUTSIDER), OUTSIDER, value);
  }
  for (const value of ['', 'false', '0']) {
    assert.equal(await addressSeen(value, '10.0.0.2'), '10.0.0.2', value);
  }
  for (const TRUST_PROXY of ['nginx', '2']) {
    assert.throws(() => readSettings({ ...required, TRUST_PROXY }), /TRUST_PROXY must be/);
  }
});
