import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Past this the proxy stops reading, as a full network would. */
const QUEUE_BYTES = 256 * 1024;
const THROTTLED_CHUNK_BYTES = 256;

const clean = {
  delayMs: 0,
  jitterMs: 0,
  bytesPerSecond: Infinity,
  state: 'open' as 'open' | 'stalled' | 'blackHole' | 'cut',
};
type Conditions = typeof clean;

/** Each fault applies in both directions, to open connections and new ones, until `restore`. */
export interface Proxy {
  port: number;
  /** `http://localhost:<port>` */
  url: string;
  /** Adds `ms`, give or take `jitterMs`, each way. Bytes keep their order. */
  delay: (ms: number, jitterMs?: number) => void;
  throttle: (bytesPerSecond: number) => void;
  /** Holds all bytes back. They arrive together on `restore`. */
  stall: () => void;
  /** Swallows all bytes and tells neither end. A connection that lost any stays dead for good. */
  blackHole: () => void;
  /** Closes every connection, and each new one. */
  cut: () => void;
  restore: () => void;
  /** Sends new connections to another port, as a balancer does when a server has gone. */
  failOver: (port: number) => void;
  /** How many bytes have been passed on, in both directions together. */
  bytesCarried: () => number;
  close: () => Promise<void>;
}

function carry(
  from: Socket,
  to: Socket,
  now: Conditions,
  link: { dead: boolean },
  count: (bytes: number) => void,
) {
  let queue = Promise.resolve();
  let queuedBytes = 0;

  async function passable() {
    while (now.state === 'stalled' && !to.destroyed) await sleep(2);
    link.dead ||= now.state === 'blackHole';
    return !link.dead && !to.destroyed;
  }

  function enqueue(deliver: () => Promise<void>) {
    const dueAt = performance.now() + now.delayMs + now.jitterMs * (2 * Math.random() - 1);
    queue = queue.then(async () => {
      if (dueAt > performance.now()) await sleep(dueAt - performance.now());
      await deliver();
    });
  }

  from.on('data', (chunk: Buffer) => {
    queuedBytes += chunk.length;
    if (queuedBytes > QUEUE_BYTES) from.pause();
    enqueue(async () => {
      for (let rest = chunk; rest.length > 0 && (await passable());) {
        const throttled = Number.isFinite(now.bytesPerSecond);
        const part = throttled ? rest.subarray(0, THROTTLED_CHUNK_BYTES) : rest;
        rest = rest.subarray(part.length);
        to.write(part);
        count(part.length);
        if (throttled) await sleep((1000 * part.length) / now.bytesPerSecond);
      }
      queuedBytes -= chunk.length;
      if (queuedBytes <= QUEUE_BYTES) from.resume();
    });
  });
  from.on('close', () =>
    enqueue(async () => {
      if (await passable()) to.end();
    }),
  );
}

/** A bad network on loopback, in front of a loopback port or a Unix socket's path. */
export async function startProxy(target: number | string, host = '127.0.0.1'): Promise<Proxy> {
  const conditions = { ...clean };
  const sockets = new Set<Socket>();
  let bytesCarried = 0;
  const count = (bytes: number) => (bytesCarried += bytes);
  const set = (change: Partial<Conditions>) => void Object.assign(conditions, change);

  const server = createServer((near) => {
    if (conditions.state === 'cut') {
      near.destroy();
      return;
    }
    const far = typeof target === 'number' ? connect(target, host) : connect(target);
    for (const socket of [near, far]) {
      sockets.add(socket.setNoDelay());
      // Every error is followed by a close.
      socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    }
    const link = { dead: false };
    carry(near, far, conditions, link, count);
    carry(far, near, conditions, link, count);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  function cut() {
    set({ state: 'cut' });
    for (const socket of sockets) socket.destroy();
  }

  return {
    port,
    url: `http://localhost:${port}`,
    delay: (delayMs, jitterMs = 0) => set({ delayMs, jitterMs }),
    throttle: (bytesPerSecond) => set({ bytesPerSecond }),
    stall: () => set({ state: 'stalled' }),
    blackHole: () => set({ state: 'blackHole' }),
    cut,
    restore: () => set(clean),
    failOver: (next) => void (target = next),
    bytesCarried: () => bytesCarried,
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}

/** A proxy in front of a test's database, and the address that reaches the database through it. */
export async function proxyDatabase(direct: string): Promise<Proxy & { databaseUrl: string }> {
  const url = new URL(direct);
  const port = Number(url.port || 5432);
  const folder = url.searchParams.get('host');
  const proxy = await startProxy(folder ? `${folder}/.s.PGSQL.${port}` : port, url.hostname);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, databaseUrl: url.href };
}
