import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { glob } from 'tinyglobby';
import { buildServiceWorker } from './build-service-worker.mjs';
import { expoEnv, preparePublic } from './prepare-public.mjs';

// Exports the Expo project in the current folder to its dist/, ready for the server to serve.
await preparePublic(process.cwd());
execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
  stdio: 'inherit',
  env: { ...process.env, ...expoEnv },
});
await buildServiceWorker('dist');

const compress = promisify(brotliCompress);
const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
const files = await glob('dist/**/*.{js,mjs,css,json,geojson,wasm,ttf}');
await Promise.all(
  files.map(async (file) =>
    writeFile(`${file}.br`, await compress(await readFile(file), { params })),
  ),
);
