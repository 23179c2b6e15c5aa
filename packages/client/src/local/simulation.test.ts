import { test } from 'node:test';
import { simulateLocalCrew } from '@goodcheck/test/support/local-simulation';

test('20 peers on a bad Wi-Fi settle each floor within 300 ms, and lose or double no message', (t) =>
  simulateLocalCrew(t, { seed: 8, scenes: 6 }));
