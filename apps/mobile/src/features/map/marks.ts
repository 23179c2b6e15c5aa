import type { Bounds } from '@goodcheck/contracts/radar';
import type { Alert, Place } from '@goodcheck/contracts/weather';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

type LonLat = [lon: number, lat: number];
export type MarkKind = 'pin' | 'ring' | 'caption' | 'warning' | 'unseen';

const RING_MILES = [10, 25, 50];
const RING_STEPS = 72;
const MILES_PER_DEGREE = 69.09;
const WORLD: Bounds = { west: -180, south: -85, east: 180, north: 85 };

export const lonLat = ({ lon, lat }: Place): LonLat => [lon, lat];

export const cornersOf = ({
  west,
  south,
  east,
  north,
}: Bounds): [LonLat, LonLat, LonLat, LonLat] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

const outlineOf = (bounds: Bounds) => [...cornersOf(bounds), cornersOf(bounds)[0]];

const mark = (kind: MarkKind, geometry: Geometry, properties?: object): Feature => ({
  type: 'Feature',
  geometry,
  properties: { kind, ...properties },
});

function ringAround({ lat, lon }: Place, miles: number): Feature[] {
  const north = miles / MILES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const at = (turn: number) => [lon + east * Math.cos(turn), lat + north * Math.sin(turn)];
  const coordinates = Array.from({ length: RING_STEPS + 1 }, (_, step) =>
    at((2 * Math.PI * step) / RING_STEPS),
  );
  return [
    mark('ring', { type: 'LineString', coordinates }),
    mark('caption', { type: 'Point', coordinates: at(0) }, { words: `${miles} mi` }),
  ];
}

export const ringsAround = (site: Place): Feature[] =>
  RING_MILES.flatMap((miles) => ringAround(site, miles));

export const pinAt = (site: Place): Feature =>
  mark('pin', { type: 'Point', coordinates: lonLat(site) });

export const areasOf = ({ polygons, requiresAck }: Alert): Feature[] =>
  polygons.map((coordinates) => mark('warning', { type: 'Polygon', coordinates }, { requiresAck }));

/** Greys out all that the radar does not show, which would otherwise look like clear sky. */
export const unseenBeyond = (radar?: Bounds): Feature =>
  mark('unseen', {
    type: 'Polygon',
    coordinates: (radar ? [WORLD, radar] : [WORLD]).map(outlineOf),
  });

export const marksOf = (...features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
