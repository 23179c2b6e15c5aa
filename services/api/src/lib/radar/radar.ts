import type { Output } from '@goodcheck/contracts/endpoint';
import { RADAR_TYPE, type getRadar } from '@goodcheck/contracts/radar';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Place } from '@goodcheck/contracts/weather';
import { MINUTE } from '@goodcheck/rules/clock';
import { radarRegionOf } from '@goodcheck/rules/weather';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Caller, Context } from '../../context';
import { requireWeather } from '../weather/alerts';
import { createDownloader } from '../weather/download';
import { loopOf, readFrames } from './frames';
import { squareAround, TILE_PIXELS } from './square';

const CACHE_BYTES = 64 * 1024 * 1024;

interface Radar {
  readLoop: (caller: Caller, hubId: string) => Promise<Output<typeof getRadar>>;
  readTile: (caller: Caller, hubId: string, time: string) => Promise<Buffer>;
  close: () => void;
}

/** Fetches radar for members. Their hub's place and a listed time are all that shape a request. */
export function createRadar(ctx: Context): Radar {
  const downloader = createDownloader(ctx);

  function addressOf(region: string, query: Record<string, string>) {
    const search = new URLSearchParams({ service: 'WMS', version: '1.3.0', ...query });
    return `${ctx.settings.RADAR_URL}/${region}/${region}_bref_qcd/ows?${search.toString()}`;
  }

  async function download<T>(url: string, type: string, read: (data: Buffer) => T | Promise<T>) {
    try {
      const { status, data } = await downloader.get(url, type);
      if (status !== 200) throw new Error(`It answered ${status}`);
      return await read(data);
    } catch (error) {
      ctx.log.warn(`The radar server failed: ${(error as Error).message}`);
      throw new Refusal('radar_down');
    }
  }

  const frameLists = new LRUCache<string, string[]>({
    max: 10,
    ttl: MINUTE,
    perf: ctx.clock,
    fetchMethod: (region) =>
      download(addressOf(region, { request: 'GetCapabilities' }), 'text/xml', (data) =>
        readFrames(data.toString()),
      ),
  });

  const tiles = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
    // A tile is decoded once here, since a WMS server reports its errors with status 200.
    fetchMethod: (url) =>
      download(url, RADAR_TYPE, (data) =>
        sharp(data, { limitInputPixels: 4 * TILE_PIXELS ** 2 })
          .png({ palette: true, dither: 0, effort: 1 })
          .toBuffer(),
      ),
  });

  async function locate(caller: Caller, hubId: string) {
    await requireWeather(ctx, caller, hubId);
    const [place] = await ctx.db.rows<Place>(
      'select lat, lon from hubs join weather_sites on hub_id = id where id = $1 and covered',
      [hubId],
    );
    const region = place && radarRegionOf(place);
    if (!region) throw new Refusal('no_radar');
    return { region, ...squareAround(place), frames: await frameLists.forceFetch(region) };
  }

  return {
    async readLoop(caller, hubId) {
      const { bounds, frames } = await locate(caller, hubId);
      return { bounds, frames: loopOf(frames) };
    },
    async readTile(caller, hubId, time) {
      const { region, bbox, frames } = await locate(caller, hubId);
      // For any other time the radar server sends a blank picture.
      if (!frames.includes(time)) throw new Refusal('not_found');
      return tiles.forceFetch(
        addressOf(region, {
          request: 'GetMap',
          layers: `${region}_bref_qcd`,
          styles: '',
          crs: 'EPSG:3857',
          bbox,
          width: String(TILE_PIXELS),
          height: String(TILE_PIXELS),
          format: RADAR_TYPE,
          transparent: 'true',
          time,
        }),
      );
    },
    close: downloader.close,
  };
}
