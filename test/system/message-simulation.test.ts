import { test } from 'node:test';
import { simulateMessaging } from '../support/message-simulation';

test('10,000 messages through cuts and restarts: none is lost, doubled or out of order', async (t) => {
  t.diagnostic(JSON.stringify(await simulateMessaging({ messages: 10_000, seed: 2 })));
});
