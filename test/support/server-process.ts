import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import project from '../../package.json';
import { fromRoot } from './paths';
import { freePort } from './ports';
import { sharedSettings, type TestServer } from './server';
import { until } from './until';

const START_FLAGS = project.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const COLLECT_ON_SIGNAL = [
  '--expose-gc',
  '--import',
  'data:text/javascript,process.on("SIGUSR2", () => gc())',
];

export interface ServerProcess {
  url: string;
  port: number;
  pid: number | undefined;
  /** Its working, home and temporary folder. */
  folder: string;
  /** All that it has printed. */
  logs: () => Buffer;
  isReady: () => Promise<boolean>;
  metric: (name: string) => Promise<number>;
  /** Heap and buffers in use, after garbage is collected. */
  liveBytes: () => Promise<number>;
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** The built server as `npm start` runs it, on the database of `beside`. */
export async function startServerProcess(
  beside: TestServer,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const [port, metricsPort] = [Number(env.PORT ?? (await freePort())), await freePort()];
  const url = `http://127.0.0.1:${port}`;
  const folder = await mkdtemp(join(tmpdir(), 'goodcheck-server-'));
  const child = spawn(
    process.execPath,
    [...START_FLAGS, ...COLLECT_ON_SIGNAL, fromRoot('services/api/dist/server.js')],
    {
      cwd: folder,
      env: {
        ...sharedSettings(beside),
        ...{ HOME: folder, TMPDIR: folder, PORT: String(port), METRICS_PORT: String(metricsPort) },
        ...env,
      },
    },
  );
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'exit').then(() => process.off('exit', kill));
  const printed: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk: Buffer) => printed.push(chunk));

  const server: ServerProcess = {
    url,
    port,
    pid: child.pid,
    folder,
    logs: () => Buffer.concat(printed),
    isReady: () =>
      fetch(`${url}/health/ready`).then(
        ({ ok }) => ok,
        () => false,
      ),
    async metric(name) {
      const text = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
      return Number(new RegExp(`^${name} (.+)$`, 'm').exec(text)?.[1]);
    },
    async liveBytes() {
      child.kill('SIGUSR2');
      await server.isReady();
      return (
        (await server.metric('nodejs_heap_size_used_bytes')) +
        (await server.metric('nodejs_external_memory_bytes'))
      );
    },
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exited;
      await rm(folder, { recursive: true, force: true });
      return child.exitCode;
    },
  };
  await until(() => {
    if (child.exitCode !== null) throw new Error(server.logs().toString());
    return server.isReady();
  }, 60_000);
  return server;
}
