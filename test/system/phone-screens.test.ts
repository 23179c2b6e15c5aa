import assert from 'node:assert/strict';
import { test } from 'node:test';
import { systemClock } from '@goodcheck/rules/clock';
import { warning } from '../../dev/server/weather/bulletins';
import { openWeatherService } from '../../dev/server/weather/service';
import { run } from '../support/command';
import { addCrew } from '../support/crew';
import { startServer } from '../support/server';

test('every screen mounts as Android and as iOS, on the real server', async (t) => {
  const weather = await openWeatherService(systemClock);
  weather.active = [warning(Date.now())];
  const server = await startServer({ env: weather.env });
  t.after(() => server.close().then(weather.close));
  async function addScene() {
    const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
    return { session: { token: owner.token, user: owner.user }, hub, userId: members[0].id };
  }
  // In one hub, the two would try to link as peers.
  const scenes = { android: await addScene(), ios: await addScene() };

  await assert.doesNotReject(
    run('npx', ['jest', '--config', 'test/phone/jest.config.cjs', '--max-workers', '2'], {
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: server.url, SCENES: JSON.stringify(scenes) },
    }),
  );
});
