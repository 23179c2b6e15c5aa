import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCluster } from '../support/cluster';
import { runNodeTests } from '../support/command';
import { startRedis } from '../support/redis';

const redis = await startRedis();
after(redis.close);
process.env.CLUSTER_REDIS_URL = redis.url;

test('the realtime tests pass on two servers that share a Redis', async () => {
  // With this set, a test runner takes itself for a test, and runs nothing.
  delete process.env.NODE_TEST_CONTEXT;
  await runNodeTests(['services/api/src/realtime/**/*.test.ts', '!**/outages.test.ts']);
});

test('both servers count requests against one limit', async (t) => {
  const { near, far, close } = await startCluster();
  t.after(close);
  const remainingAt = async ({ url }) =>
    Number((await fetch(`${url}/v1/openapi.json`)).headers.get('x-ratelimit-remaining'));
  await redis.command('flushall');
  const first = await remainingAt(near);
  assert.notEqual(far.url, near.url);
  assert.equal(await remainingAt(far), first - 1);
});
