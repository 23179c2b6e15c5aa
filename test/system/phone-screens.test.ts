import assert from 'node:assert/strict';
import { test } from 'node:test';
import { run } from '../support/command';
import { addCrew } from '../support/crew';
import { startServer } from '../support/server';

test('every screen mounts as Android and as iOS, on the real server', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
  const scene = { session: { token: owner.token, user: owner.user }, hub, userId: members[0].id };

  await assert.doesNotReject(
    run('npx', ['jest', '--config', 'test/phone/jest.config.cjs', '--max-workers', '2'], {
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: server.url, SCENE: JSON.stringify(scene) },
    }),
  );
});
