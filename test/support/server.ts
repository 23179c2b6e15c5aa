import { assembleApp } from '@goodcheck/api/app';
import type { Services } from '@goodcheck/api/context';
import { migrate } from '@goodcheck/api/migrate';
import { readSettings } from '@goodcheck/api/settings';
import { createApi, type Api } from '@goodcheck/client/core/api';
import { createJumpingClock, type MovableClock } from '../fakes/clock';
import { openMailbox, type Mailbox } from '../fakes/mailbox';
import { freePort } from './ports';
import { createDatabase } from './postgres';

type Running = Awaited<ReturnType<typeof assembleApp>>;

export interface ServerOptions {
  /** Settings, as the environment would give them. With `DATABASE_URL`, that database is shared. */
  env?: Record<string, string>;
  services?: Partial<Omit<Services, 'clock'>>;
  clock?: MovableClock;
}

export interface TestServer extends Running {
  url: string;
  port: number;
  clock: MovableClock;
  mailbox: Mailbox;
  /** Calls with no session. */
  api: Api;
  /** Stops serving and keeps the data. `start` serves it again on the same port. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
  /** Stops for good, and drops the database if this server made it. */
  close: () => Promise<void>;
}

/** The real server on a loopback port, with its own PostgreSQL database, mailbox and clock. */
export async function startServer({
  env = {},
  services,
  clock = createJumpingClock(),
}: ServerOptions = {}): Promise<TestServer> {
  const database = env.DATABASE_URL ? undefined : await createDatabase();
  const mailbox = await openMailbox();
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const settings = readSettings({
    DATABASE_URL: database?.url,
    PUBLIC_URL: url,
    APP_SECRET: 'a secret that is only ever used by tests',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Goodcheck <radio@goodcheck.test>',
    LOG_LEVEL: 'error',
    // No test asks the real weather service: without a stand-in, this server refuses its own polls.
    NWS_URL: `http://127.0.0.1:${port}/v1/nowhere`,
    RADAR_URL: `http://127.0.0.1:${port}/v1/nowhere`,
    ...env,
  });
  await migrate(settings.DATABASE_URL);

  async function listen() {
    const running = await assembleApp(settings, { ...services, clock });
    await running.app.listen({ host: '127.0.0.1', port });
    return running;
  }

  const server: TestServer = {
    ...(await listen()),
    url,
    port,
    clock,
    mailbox,
    api: createApi(url),
    async stop() {
      const closed = server.app.close();
      // Transmissions, and the spare connections that browsers keep, would hold the server up.
      const sweep = setInterval(() => {
        server.app.server.closeAllConnections();
        for (const socket of server.app.websocketServer.clients) socket.terminate();
      }, 50);
      await closed;
      clearInterval(sweep);
    },
    start: async () => void Object.assign(server, await listen()),
    async close() {
      await server.stop();
      await Promise.all([mailbox.close(), database?.drop()]);
    },
  };
  return server;
}

/** The settings that give another process this server's database, mailbox and weather. */
export function sharedSettings({ ctx: { settings } }: TestServer): Record<string, string> {
  const { DATABASE_URL, PUBLIC_URL, APP_SECRET, SMTP_URL, MAIL_FROM, NWS_URL, RADAR_URL } =
    settings;
  return { DATABASE_URL, PUBLIC_URL, APP_SECRET, SMTP_URL, MAIL_FROM, NWS_URL, RADAR_URL };
}
