import { test } from 'node:test';
import { simulateMessaging } from '@goodcheck/test/support/message-simulation';

test('200 messages through cuts and restarts: none is lost, doubled or out of order', () =>
  simulateMessaging({ messages: 200, seed: 1 }));
