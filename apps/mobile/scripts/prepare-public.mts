import { cp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { buildBaseMap } from './build-base-map.mjs';
import { buildVoice } from './build-voice.mjs';

const ownPublic = resolve(import.meta.dirname, '../public');
const mapWorker = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const qrDecoder = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));

/** Keeps Expo's command line from calling out or opening a browser. */
export const expoEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Fills an Expo project's `public/` with the web files that Metro does not build. */
export async function preparePublic(project: string): Promise<void> {
  await buildVoice(ownPublic);
  await buildBaseMap(join(ownPublic, 'generated/map'));
  await cp(mapWorker, join(ownPublic, 'generated/maplibre-gl-worker.mjs'));
  await cp(qrDecoder, join(ownPublic, 'generated/zxing_reader.wasm'));
  const folder = join(project, 'public');
  if (folder !== ownPublic) await cp(ownPublic, folder, { recursive: true });
}
