import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';

/** Adds the service worker to an exported app. A change to any file makes it a new release. */
export async function buildServiceWorker(dist: string): Promise<void> {
  const names = await glob('**', { cwd: dist, ignore: ['service-worker.js', '**/*.br'] });
  const files = names.sort().map((name) => `/${name}`);
  const hash = createHash('sha256');
  for (const file of files) hash.update(await readFile(join(dist, file)));
  await build({
    entryPoints: [resolve(import.meta.dirname, '../src/platform/releases/service-worker.ts')],
    outdir: dist,
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify({ name: hash.digest('hex'), files }) },
  });
}
