import type { Place } from '@goodcheck/contracts/weather';
import { useMemo } from 'react';
import { useHub } from '../../shell/context';

/** The live hub's location, if it has one. */
export function useSite(): Place | undefined {
  const { lat, lon } = useHub();
  return useMemo(() => (lat === null || lon === null ? undefined : { lat, lon }), [lat, lon]);
}
