import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPromptFor } from './plan-prompt';

const hub = {
  id: 'hub',
  role: 'admin',
  plan: 'free',
  daysLeft: null,
  templateId: 'film',
  channels: [{ name: 'Production' }, { name: 'Camera' }],
};

test('only an admin whose template was cut is offered more channels', () => {
  assert.equal(planPromptFor(hub).text, 'Pro adds 8 more channels.');
  for (const other of [{ role: 'member' }, { templateId: null }, { plan: 'pro', daysLeft: 2 }]) {
    assert.equal(planPromptFor({ ...hub, ...other }), null);
  }
});

test('a trial’s warning starts three days before its end, and comes back each day', () => {
  const keys = [4, 3, 2, 1].map(
    (daysLeft) => planPromptFor({ ...hub, plan: 'trial', daysLeft })?.key,
  );
  assert.equal(keys[0], undefined);
  assert.equal(new Set(keys).size, 4);
});
