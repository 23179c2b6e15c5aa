import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';

/** Adds the service worker to an exported app. It lists each file's hash, so any change renews it. */
export async function buildServiceWorker(dist: string): Promise<void> {
  const names = await glob('**', { cwd: dist, ignore: ['service-worker.js', '**/*.br'] });
  const files = await Promise.all(
    names.sort().map(async (name) => ({
      url: `/${name}`,
      revision: createHash('sha256')
        .update(await readFile(join(dist, name)))
        .digest('hex'),
    })),
  );
  await build({
    entryPoints: [resolve(import.meta.dirname, '../src/platform/releases/service-worker.ts')],
    outdir: dist,
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files) },
  });
}
