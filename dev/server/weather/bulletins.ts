import { randomUUID } from 'node:crypto';
import type { Place } from '@goodcheck/contracts/weather';
import { MINUTE } from '@goodcheck/rules/clock';

export type Properties = { id: string } & Record<string, unknown>;

export const vtec = (action: string, number = 1, hazard = 'SV.W'): object => ({
  VTEC: [
    `/O.${action}.KLOX.${hazard}.${String(number).padStart(4, '0')}.000000T0000Z-000000T0000Z/`,
  ],
});

/** A made-up Severe Thunderstorm Warning, in the weather service's own shape. */
export function warning(now: number, changes: object = {}): Properties {
  const [sent, ends] = [now, now + 45 * MINUTE].map((time) => new Date(time).toISOString());
  return {
    id: `urn:oid:2.49.0.1.840.0.${randomUUID()}.001.1`,
    status: 'Actual',
    messageType: 'Alert',
    event: 'Severe Thunderstorm Warning',
    severity: 'Severe',
    urgency: 'Immediate',
    response: 'Shelter',
    ...{ sent, effective: sent, onset: sent, expires: ends, ends },
    headline: 'Severe Thunderstorm Warning issued by the weather stand-in',
    description:
      'A severe thunderstorm is 15 miles to the west,\nmoving east at 30 mph.\n\nHAZARD...60 mph wind gusts and quarter size hail.',
    instruction: 'Move indoors, away from windows.\nBring down lifts and overheads.',
    references: [],
    parameters: {},
    ...changes,
  };
}

/** The next message about the same storm, under a new id. */
export const update = (now: number, earlier: Properties, changes: object = {}): Properties =>
  warning(now, {
    event: earlier.event,
    severity: earlier.severity,
    description: earlier.description,
    instruction: earlier.instruction,
    messageType: 'Update',
    references: [{ identifier: earlier.id }],
    ...changes,
  });

export const cancellation = (now: number, earlier: Properties): Properties =>
  update(now, earlier, {
    messageType: 'Cancel',
    severity: 'Minor',
    urgency: 'Past',
    response: 'AllClear',
  });

const OUTLINE = [
  [-0.42, 0.2],
  [0.2, 0.15],
  [0.16, -0.15],
  [-0.35, -0.18],
  [-0.42, 0.2],
] as const;

/** Warnings come with a polygon, here around the place asked about. The rest are issued by zone. */
export const featureAt = ({ lat, lon }: Place, properties: Properties): object => ({
  type: 'Feature',
  geometry: String(properties.event).endsWith('Warning')
    ? { type: 'Polygon', coordinates: [OUTLINE.map(([east, north]) => [lon + east, lat + north])] }
    : null,
  properties,
});
