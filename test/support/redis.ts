import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';
import { until } from './until';

/** A Redis of the test's own, on loopback. It writes all that it stores to `folder`, uncompressed. */
export async function startRedis() {
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'goodcheck-redis-'));
  const settings = {
    bind: '127.0.0.1',
    port,
    dir: folder,
    appendonly: 'yes',
    rdbcompression: 'no',
  };
  const flags = Object.entries(settings).flatMap(([name, value]) => [`--${name}`, String(value)]);
  const child = spawn('redis-server', flags, { stdio: 'ignore' });
  await once(child, 'spawn');

  const command = async (...words: string[]) =>
    (await promisify(execFile)('redis-cli', ['-p', String(port), ...words])).stdout.trim();
  await until(async () => (await command('ping').catch(String)) === 'PONG');

  async function close() {
    child.kill();
    await once(child, 'exit');
    await rm(folder, { recursive: true });
  }

  const signal = (name: NodeJS.Signals) => child.kill(name);
  return { url: `redis://127.0.0.1:${port}`, port, folder, command, signal, close };
}
