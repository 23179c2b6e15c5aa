import { loadRadar, type RadarFrame } from '@goodcheck/client/weather/radar';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Place } from '@goodcheck/contracts/weather';
import { MINUTE } from '@goodcheck/rules/clock';
import { useQuery } from '@tanstack/react-query';
import { useStation } from '../../shell/context';
import { useNow } from '../../shell/use-now';

const OLD_AFTER_MS = 15 * MINUTE;

export interface Radar {
  /** Oldest first. */
  frames: RadarFrame[];
  condition: 'loading' | 'fresh' | 'old' | 'down' | 'none';
}

interface Wanted {
  hubId: string;
  site: Place;
  /** The last half hour, and not only the newest frame. */
  loop?: boolean;
  inView?: boolean;
}

export function useRadar({ hubId, site, loop = false, inView = true }: Wanted): Radar {
  const station = useStation();
  const now = useNow(MINUTE);
  const { data: frames = [], error } = useQuery({
    queryKey: ['radar', hubId, site, loop],
    queryFn: () => loadRadar(station, hubId, loop ? Infinity : 1),
    enabled: inView,
    refetchInterval: MINUTE,
    gcTime: MINUTE,
  });

  const newest = frames.at(-1);
  if (newest)
    return {
      frames,
      condition: error || now - Date.parse(newest.time) > OLD_AFTER_MS ? 'old' : 'fresh',
    };
  if (!error) return { frames, condition: 'loading' };
  return {
    frames,
    condition: error instanceof Refusal && error.code === 'no_radar' ? 'none' : 'down',
  };
}
