import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';

const sources = resolve(import.meta.dirname, '../src/platform/audio/web');

/** Builds the voice Worker and worklet, which share one chunk that holds libopus. */
export async function buildVoice(publicFolder: string): Promise<void> {
  const outdir = join(publicFolder, 'generated/voice');
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [join(sources, 'worker.ts'), join(sources, 'worklet.ts')],
    outdir,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    charset: 'utf8',
    external: ['node:*'],
  });
}
