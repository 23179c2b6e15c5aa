import { getRadar, type Bounds } from '@goodcheck/contracts/radar';
import { HOUR } from '@goodcheck/rules/clock';
import type { Base } from '../station/base';

export interface RadarFrame {
  time: string;
  bounds: Bounds;
  png: ArrayBuffer;
}

/**
 * The newest `count` frames around a hub, oldest first. They come one at a time, to leave the link
 * to speech. The newest must load; an older one that does not is left out.
 */
export async function loadRadar(
  { api, queries }: Pick<Base, 'api' | 'queries'>,
  hubId: string,
  count: number,
): Promise<RadarFrame[]> {
  const { bounds, frames: times } = await api.call(getRadar, { params: { id: hubId } });
  const frames: RadarFrame[] = [];
  for (const time of times.slice(-count).reverse()) {
    const path = `/hubs/${hubId}/radar/${time}`;
    try {
      const png = await queries.client.query({
        queryKey: [path, bounds],
        queryFn: async () =>
          (await api.http.get<ArrayBuffer>(path, { responseType: 'arraybuffer' })).data,
        staleTime: 'static',
        gcTime: HOUR,
      });
      frames.unshift({ time, bounds, png });
    } catch (error) {
      if (frames.length === 0) throw error;
    }
  }
  return frames;
}
