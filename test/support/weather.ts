import type { TestContext } from 'node:test';
import { updateHub } from '@goodcheck/contracts/hubs';
import { listAlerts, type Place } from '@goodcheck/contracts/weather';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { openWeatherService } from '../../dev/server/weather/service';
import { createManualClock } from '../fakes/clock';
import { addCrew, type Crew } from './crew';
import { startServer } from './server';
import { until } from './until';

export const BURBANK: Place = { lat: 34.180839, lon: -118.308966 };

export const locate = ({ hub, owner }: Crew, place = BURBANK): Promise<unknown> =>
  owner.api.call(updateHub, { params: { id: hub.id }, body: place });

/** A server and the weather stand-in, on a clock that moves only when told. */
export async function startWeatherScene() {
  const clock = createManualClock();
  const service = await openWeatherService(clock);
  const server = await startServer({ clock, env: service.env });
  const { db } = server.ctx;
  const anySite = async (condition: string, time: number) =>
    (
      await db.rows(`select $1::timestamptz from weather_sites where ${condition}`, [
        new Date(time),
      ])
    ).length > 0;

  /** Moves the clock on, and waits until each hub has had the answer that is then due. */
  async function poll(ms = 5 * MINUTE) {
    const due = clock.now() + ms;
    clock.advance(ms);
    await until(async () => {
      if (!(await anySite('due_at <= $1', due))) return true;
      clock.advance(SECOND / 50);
      return false;
    });
    await until(async () => !(await anySite('poll_id is not null', due)));
  }

  return {
    server,
    service,
    clock,
    poll,
    /** A Pro hub in Burbank, with calm weather. It goes when the test ends. */
    async addSite(t: TestContext) {
      const crew = await addCrew(server, ['Key Grip'], { pro: true });
      await locate(crew);
      t.after(async () => {
        await db.rows('delete from hubs where id = $1', [crew.hub.id]);
        Object.assign(service, { active: [], requests: [], fault: undefined });
      });
      const list = (reader = crew.owner) =>
        reader.api.call(listAlerts, { params: { id: crew.hub.id } });
      return { ...crew, list };
    },
    close: () => server.close().then(service.close),
  };
}
