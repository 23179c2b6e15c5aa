import type { Bounds } from '@goodcheck/contracts/radar';
import { severity, type Bulletin, type Place, type Severity } from '@goodcheck/contracts/weather';

export const WEATHER_LIMIT_REASON = 'Weather alerts and radar need the Pro plan.';

const rankOf = (level: Severity): number => severity.options.indexOf(level);

export const isAtLeast = (level: Severity, least: Severity): boolean =>
  rankOf(level) >= rankOf(least);

export const requiresAck = (level: Severity): boolean => isAtLeast(level, 'Severe');

const isWarning = ({ event }: Bulletin) => Number(event.endsWith('Warning'));

/** A tornado watch is as Extreme as a tornado warning, so the name breaks the tie. */
export const worstFirst = (a: Bulletin, b: Bulletin): number =>
  rankOf(b.severity) - rankOf(a.severity) ||
  isWarning(b) - isWarning(a) ||
  Date.parse(a.onset) - Date.parse(b.onset);

/** The weather service's radar mosaics. Where two overlap, the first is the better. */
const radarRegions: Record<string, Bounds> = {
  conus: { west: -130, south: 20, east: -60, north: 55 },
  alaska: { west: -176, south: 50, east: -126, north: 72 },
  hawaii: { west: -164, south: 15, east: -151, north: 26 },
  carib: { west: -90, south: 10, east: -60, north: 25 },
  guam: { west: 140, south: 9, east: 150, north: 18 },
};

export const radarRegionOf = ({ lat, lon }: Place): string | undefined =>
  Object.entries(radarRegions).find(
    ([, { west, south, east, north }]) => lon > west && lon < east && lat > south && lat < north,
  )?.[0];
