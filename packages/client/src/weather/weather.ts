import { Refusal } from '@goodcheck/contracts/refusals';
import {
  acknowledgeAlert,
  alert,
  listAcks,
  listOwnAlerts,
  weatherStatus,
  type Alert,
  type WeatherStatus,
} from '@goodcheck/contracts/weather';
import { createAlarm, HOUR, MINUTE, SECOND } from '@goodcheck/rules/clock';
import { isAtLeast, worstFirst } from '@goodcheck/rules/weather';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openSharedStore, type Store } from '../core/store';
import type { Link } from '../link/link';
import type { OnPush } from '../push/push-service';
import type { Base } from '../station/base';

/** In case a push was lost. */
const CATCH_UP_MS = 5 * MINUTE;
const RETRY_MS = 15 * SECOND;

const sighting = alert.pick({ eventId: true, severity: true });
type Sighting = z.infer<typeof sighting>;

const savedWeather = z.object({
  items: z.array(alert).catch([]),
  hubs: z.array(weatherStatus).catch([]),
  /** Acknowledgments that the server has yet to confirm. */
  queued: z.array(sighting).catch([]),
  /** The server's clock less this device's, so that a wrong clock hides no alert. */
  skewMs: z.number().catch(0),
});

export interface ActiveAlert extends Alert {
  ackQueued: boolean;
}

interface WeatherState {
  /** Of all the user's hubs, the worst first. */
  alerts: ActiveAlert[];
  hubs: WeatherStatus[];
  /** The last try to reach our own server failed. */
  unreachable: boolean;
}

export interface Weather {
  state: Store<WeatherState>;
  /** Counts at once on this device, and is sent when the server can be reached. */
  acknowledge: (seen: Sighting) => void;
}

export const isBlocking = ({ requiresAck, acked }: Alert): boolean => requiresAck && !acked;

const covers = (seen: Sighting, { eventId, severity }: Sighting) =>
  seen.eventId === eventId && isAtLeast(seen.severity, severity);

export async function openWeather(base: Base, link: Link, onPush: OnPush): Promise<Weather> {
  const { api, queries } = base;
  const { clock, onForeground } = base.ports;
  const { state: saved, change } = await openSharedStore(base.storage, 'weather', savedWeather);
  const state = createStore<WeatherState>(() => ({ alerts: [], hubs: [], unreachable: false }));
  const nextEnd = createAlarm(clock);
  const nextSync = createAlarm(clock);
  /** Only the newest sync's answer is taken. */
  let turns = 0;

  function publish() {
    const { items, hubs, queued, skewMs } = saved.getState();
    const timeLeft = ({ ends }: Alert) => Date.parse(ends) - clock.now() - skewMs;
    const alerts = items
      .filter((item) => timeLeft(item) > 0)
      .map((item) => {
        const ackQueued = queued.some((seen) => covers(seen, item));
        return { ...item, acked: item.acked || ackQueued, ackQueued };
      })
      .sort(worstFirst);
    nextEnd.set(Math.min(HOUR, ...alerts.map(timeLeft)), publish);
    state.setState({ alerts, hubs });
  }

  async function send({ eventId, severity }: Sighting) {
    try {
      await api.call(acknowledgeAlert, { params: { id: eventId }, body: { severity } });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
    }
  }

  async function exchange() {
    const turn = ++turns;
    const sent = saved.getState().queued;
    const answer = await Promise.all(sent.map(send))
      .then(() => api.call(listOwnAlerts))
      .catch(() => undefined);
    if (turn !== turns) return;

    nextSync.set(answer ? CATCH_UP_MS : RETRY_MS, sync);
    state.setState({ unreachable: !answer });
    if (!answer) return;
    // Or each storm's list of names would stay on an admin's device for good.
    if (answer.items.length === 0) queries.client.removeQueries({ queryKey: [listAcks.path] });
    const skewMs = Date.parse(answer.now) - clock.now();
    await change(({ queued }) => ({
      items: answer.items,
      hubs: answer.hubs,
      queued: queued.filter((seen) => !sent.some((each) => covers(each, seen))),
      skewMs,
    }));
  }
  const sync = () => void exchange();

  base.onStart(publish);
  base.onStart(sync);
  base.onStop(
    nextEnd.clear,
    nextSync.clear,
    () => turns++,
    saved.subscribe(publish),
    onPush('alert.new', (pushed) => {
      if (!saved.getState().items.some((known) => covers(known, pushed)))
        void change(({ items }) => ({
          items: [...items.filter(({ eventId }) => eventId !== pushed.eventId), pushed],
        }));
      sync();
    }),
    link.on('alert.acked', ({ userId }) => {
      void queries.refresh(listAcks);
      if (userId === base.userId) sync();
    }),
    link.on('alerts.changed', () => {
      void queries.refresh(listAcks);
      sync();
    }),
    link.on('hub.changed', sync),
    link.on('ready', sync),
    onForeground((front) => front && sync()),
  );

  return {
    state,
    acknowledge({ eventId, severity }) {
      void change(({ queued }) => ({ queued: [...queued, { eventId, severity }] }));
      sync();
    },
  };
}
