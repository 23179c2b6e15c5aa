import { test } from 'node:test';
import { simulateLocalCrew } from '../support/local-simulation';

test('Local mode holds through 48 splits and rejoins', (t) =>
  simulateLocalCrew(t, { seed: 80, scenes: 48 }));
