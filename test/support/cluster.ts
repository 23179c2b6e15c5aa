import type { TestContext } from 'node:test';
import { addCrew } from './crew';
import { startServer } from './server';
import { openSocket } from './socket';

/**
 * Two servers that share a database, a clock and the Redis in `CLUSTER_REDIS_URL`, which the system
 * tests set. Without it, `near` and `far` are the same server.
 */
export async function startCluster(settings: Record<string, string> = {}) {
  const { CLUSTER_REDIS_URL: REDIS_URL = '' } = process.env;
  const near = await startServer({ env: { ...settings, REDIS_URL } });
  const { clock, ctx } = near;
  const env = { ...settings, REDIS_URL, DATABASE_URL: ctx.settings.DATABASE_URL };
  const far = REDIS_URL ? await startServer({ env, clock }) : near;

  /** The owner `a` and a member `c` on `near`, and a member `b` on `far`, all on channel 1. */
  async function tuneIn(t: TestContext, { pro = true } = {}) {
    const { hub, owner, members } = await addCrew(near, ['Key Grip', 'Gaffer'], { pro });
    const channels = hub.channels.map(({ id }) => id);
    const [a, b, c] = await Promise.all(
      [owner, ...members].map(async (person, index) => {
        const socket = await openSocket(index === 1 ? far : near, person, hub.id);
        t.after(socket.close);
        await socket.tune(channels[0] ?? '');
        await socket.next('channel.listeners', ({ listening }) => listening === 2);
        return { ...person, ...socket };
      }),
    );
    return { hub, channels, a, b, c };
  }

  async function close() {
    if (far !== near) await far.close();
    await near.close();
  }

  return { near, far, clock, tuneIn, close };
}
