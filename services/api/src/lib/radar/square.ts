import type { Bounds } from '@goodcheck/contracts/radar';
import type { Place } from '@goodcheck/contracts/weather';

const EARTH_RADIUS_M = 6_378_137;
const RADIANS = Math.PI / 180;
/** One pixel a kilometre is all that the radar resolves. */
export const TILE_PIXELS = 768;
const HALF_SIDE_M = (TILE_PIXELS * 1000) / 2;
/** Centres snap to a grid, so that neighbouring hubs share their tiles. */
const GRID_M = 64_000;

const snap = (radians: number) => Math.round((radians * EARTH_RADIUS_M) / GRID_M) * GRID_M;
const lonAt = (x: number) => x / EARTH_RADIUS_M / RADIANS;
const latAt = (y: number) => Math.atan(Math.sinh(y / EARTH_RADIUS_M)) / RADIANS;

/**
 * The tile around a place: `bbox` in Web Mercator metres, `bounds` in degrees. A frame is one tile,
 * so it is either whole or missing, and no gap in it can pass for clear sky.
 */
export function squareAround({ lat, lon }: Place): { bbox: string; bounds: Bounds } {
  const x = snap(lon * RADIANS);
  const y = snap(Math.asinh(Math.tan(lat * RADIANS)));
  const [left, bottom] = [x - HALF_SIDE_M, y - HALF_SIDE_M];
  const [right, top] = [x + HALF_SIDE_M, y + HALF_SIDE_M];
  return {
    bbox: [left, bottom, right, top].join(),
    bounds: { west: lonAt(left), south: latAt(bottom), east: lonAt(right), north: latAt(top) },
  };
}
