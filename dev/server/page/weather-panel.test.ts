import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWeatherScene } from '@goodcheck/test/support/weather';
import { weatherPanel } from './weather-panel';

test('the panel starts a storm, updates it, fails and cancels it', async (t) => {
  const { service, clock, poll, addSite, close } = await startWeatherScene();
  const { list } = await addSite(t);
  t.after(close);
  const { buttons } = weatherPanel(service, clock);
  for (const [label, severities, stale] of [
    ['Start a storm', ['Severe'], false],
    ['Update', ['Severe'], false],
    ['Make it Extreme', ['Extreme'], false],
    ['Fail', ['Extreme'], true],
    ['Recover', ['Extreme'], false],
    ['Cancel', [], false],
    ['Issue an advisory', ['Moderate'], false],
  ]) {
    buttons[label]();
    await poll();
    const { items, staleSince } = await list();
    assert.deepEqual(
      [items.map(({ severity }) => severity), !!staleSince],
      [severities, stale],
      label,
    );
  }
});
