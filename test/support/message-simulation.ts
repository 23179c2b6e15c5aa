import assert from 'node:assert/strict';
import { topics } from '@goodcheck/api/lib/bus/announce';
import { threadIn } from '@goodcheck/client/messages/history';
import fc from 'fast-check';
import { addCrew, type Person } from './crew';
import { openDevice, type Device } from './device';
import { shownOn } from './messages';
import { startProxy, type Proxy } from './proxy';
import { restarted } from './restart';
import { startServer, type TestServer } from './server';
import { until } from './until';

const MESSAGES_PER_FAULT = 40;
/** Senders wait when this many of their messages are queued, so faults fall amid real traffic. */
const BACKLOG = 30;
const PATIENCE_MS = 120_000;

interface Actor {
  person: Person;
  proxy: Proxy;
  device: Device;
}

const queueOf = ({ device }: Actor) => device.station.messages.outbox.state.getState().queue;

function dropLink({ proxy }: Actor) {
  proxy.cut();
  proxy.restore();
}

const faults: Record<string, (actor: Actor, server: TestServer) => unknown> = {
  droppedSockets: dropLink,
  /** The link goes between the commit of the actor's next message and its reply. */
  async lostReplies(actor, { ctx }) {
    const stop = await ctx.bus.subscribe(topics.user(actor.person.id), (event) => {
      if (!event.includes(`"senderId":"${actor.person.id}"`)) return;
      stop();
      dropLink(actor);
    });
  },
  async clientRestarts(actor) {
    actor.device = await restarted(actor.device);
  },
  async serverRestarts(_, server) {
    await server.stop();
    await server.start();
  },
};

async function wholeThread({ device }: Actor, hubId: string, threadId: string) {
  const { history, view } = device.station.messages;
  await until(async () => {
    await view({ hubId, threadId }).extend('older');
    return threadIn(history.getState(), threadId).from <= 1;
  }, PATIENCE_MS);
  return shownOn(device, threadId);
}

/**
 * Four real clients send to two channels and to each other while things break. The seed fixes who
 * sends what and whom each fault strikes. Gives how many faults of each kind were caused.
 */
export async function simulateMessaging({ messages, seed }: { messages: number; seed: number }) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 3 * messages });
  const pick = <T>(options: T[]) => options[(dice.pop() ?? 0) % options.length] as T;
  const server = await startServer();
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'First AC', 'Set Medic']);
  const hubId = hub.id;
  const channelIds = hub.channels.map(({ id }) => id);
  const actors = await Promise.all(
    [owner, ...members].map(async (person): Promise<Actor> => {
      const proxy = await startProxy(server.port);
      return { person, proxy, device: await openDevice(proxy.url, { as: person, hubId }) };
    }),
  );
  const threadsOf = (userId: string) => [
    ...channelIds,
    ...actors.map(({ person }) => person.id).filter((id) => id !== userId),
  ];
  /** The same for everyone in the thread. */
  const placeOf = (userId: string, threadId: string) =>
    channelIds.includes(threadId) ? threadId : [userId, threadId].sort().join();
  const sent: { place: string; senderId: string; text: string | null }[] = [];
  const caused: Record<string, number> = {};

  async function sendOne() {
    const actor = pick(actors);
    const senderId = actor.person.id;
    const threadId = pick(threadsOf(senderId));
    const text = `Message ${sent.length}`;
    await until(() => queueOf(actor).length < BACKLOG, PATIENCE_MS);
    const direct = !channelIds.includes(threadId);
    await actor.device.station.messages.outbox.send({ hubId, threadId, direct, text });
    sent.push({ place: placeOf(senderId, threadId), senderId, text });
  }

  const bySender = (list: Omit<(typeof sent)[number], 'place'>[]) =>
    actors.map(({ person }) =>
      list.filter(({ senderId }) => senderId === person.id).map(({ text }) => text),
    );

  try {
    while (sent.length < messages) {
      for (const [name, strike] of Object.entries(faults)) {
        await strike(pick(actors), server);
        caused[name] = (caused[name] ?? 0) + 1;
        for (let left = MESSAGES_PER_FAULT; left > 0 && sent.length < messages; left--)
          await sendOne();
      }
    }
    const level = (actor: Actor) =>
      queueOf(actor).length === 0 &&
      actor.device.station.messages.history.getState().cursor >= messages;
    await until(() => actors.every(level), PATIENCE_MS);

    const orders = new Map<string, string[]>();
    for (const actor of actors) {
      for (const threadId of threadsOf(actor.person.id)) {
        const place = placeOf(actor.person.id, threadId);
        const shown = await wholeThread(actor, hubId, threadId);
        assert.deepEqual(bySender(shown), bySender(sent.filter((each) => each.place === place)));
        const order = shown.map(({ id }) => id);
        assert.deepEqual(order, orders.get(place) ?? order, 'Two clients differ on the order');
        orders.set(place, order);
      }
    }
    return caused;
  } finally {
    for (const { device } of actors) device.close();
    await Promise.all([server.close(), ...actors.map(({ proxy }) => proxy.close())]);
  }
}
