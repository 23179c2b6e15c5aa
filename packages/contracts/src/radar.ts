import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, timestamp } from './fields';

export const RADAR_TYPE = 'image/png';

const bounds = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
export type Bounds = z.infer<typeof bounds>;

export const getRadar = endpoint({
  method: 'GET',
  path: '/hubs/:id/radar',
  summary: 'The square of radar around a Pro hub, and the times of its last half hour of frames',
  params: byId,
  response: z.object({ bounds, frames: z.array(timestamp) }),
});

export const getRadarTile = endpoint({
  method: 'GET',
  path: '/hubs/:id/radar/:time',
  summary: 'One frame of that square, in Web Mercator',
  params: byId.extend({ time: timestamp }),
  response: z.unknown().meta({ type: 'string', contentMediaType: RADAR_TYPE }),
});
