import { z } from 'zod';
import { done, endpoint, listOf } from './endpoint';
import { byId, id, timestamp } from './fields';

/** From the least to the worst. */
export const severity = z.enum(['Unknown', 'Minor', 'Moderate', 'Severe', 'Extreme']);
export type Severity = z.infer<typeof severity>;

const place = z.object({ lat: z.number(), lon: z.number() });
export type Place = z.infer<typeof place>;

/** A GeoJSON polygon's coordinates: rings of longitude, latitude. */
export const polygon = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);

export const bulletinId = z.string().regex(/^[ -~]{1,500}$/, 'That is not an alert’s id.');

/** What the weather service last said about an event. */
const bulletin = z.object({
  /** The weather service's own. It gives each update a new one. */
  id: z.string(),
  event: z.string(),
  severity,
  headline: z.string(),
  description: z.string(),
  instruction: z.string(),
  effective: timestamp,
  /** The deadline for the next bulletin. */
  expires: timestamp,
  /** When the hazard begins and ends. */
  onset: timestamp,
  ends: timestamp,
  /** Empty for an alert that is issued by county or zone. */
  polygons: z.array(polygon),
});
export type Bulletin = z.infer<typeof bulletin>;

/** One event at one hub, as one member sees it. */
export const alert = bulletin.extend({
  /** Lasts through every update. */
  eventId: id,
  hubId: id,
  hubName: z.string(),
  site: place,
  requiresAck: z.boolean(),
  acked: z.boolean(),
});
export type Alert = z.infer<typeof alert>;

export const weatherStatus = z.object({
  hubId: id,
  /** The last good answer for the hub's location. Null before the first. */
  checkedAt: timestamp.nullable(),
  /** Set while the weather service does not answer. */
  staleSince: timestamp.nullable(),
  /** False for a place outside the service's area. */
  covered: z.boolean(),
});
export type WeatherStatus = z.infer<typeof weatherStatus>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/hubs/:id/alerts',
  summary: 'A Pro hub’s active weather alerts, the worst first',
  params: byId,
  response: weatherStatus.extend({ items: z.array(alert) }),
});

export const listOwnAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: 'The active alerts of each of the user’s Pro hubs that has a location',
  response: z.object({ items: z.array(alert), hubs: z.array(weatherStatus), now: timestamp }),
});

export const acknowledgeAlert = endpoint({
  method: 'POST',
  path: '/alerts/:id/ack',
  summary: 'Acknowledge an alert. With `severity`, a rise since the user saw it is not covered',
  /** An `eventId`, or the `id` of an event's latest bulletin, which covers each of the user's hubs. */
  params: z.object({ id: bulletinId }),
  body: z.object({ severity: severity.optional() }).nullish(),
  response: done,
});

export const listAcks = endpoint({
  method: 'GET',
  path: '/alerts/:eventId/acks',
  summary: 'Who has acknowledged an alert at its present severity, for admins',
  params: z.object({ eventId: id }),
  response: listOf(z.object({ userId: id, ackedAt: timestamp })),
});

export const weatherServerEvents = [
  alert.extend({ type: z.literal('alert.new') }),
  z.object({ type: z.literal('alerts.changed'), hubId: id }),
  z.object({ type: z.literal('alert.acked'), eventId: id, userId: id }),
] as const;
