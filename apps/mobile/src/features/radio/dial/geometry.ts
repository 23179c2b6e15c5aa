/** The ring has a place for each channel that a hub can have. */
export const DETENTS = 10;
export const DETENT_ANGLE = (2 * Math.PI) / DETENTS;

/** As shares of the dial's width. */
export const radii = { button: 0.31, well: 0.338, numbers: 0.405 };

/** The same turn by its shortest way round, in detents. */
export const shortest = (turn: number): number => turn - DETENTS * Math.round(turn / DETENTS);

/** Where a point lies on the ring, in detents clockwise from the top. */
export const bearing = ({ x, y }: { x: number; y: number }, size: number): number =>
  Math.atan2(x - size / 2, size / 2 - y) / DETENT_ANGLE;

export function isOnRing({ x, y }: { x: number; y: number }, size: number): boolean {
  const reach = Math.hypot(x / size - 0.5, y / size - 0.5);
  return reach >= radii.well && reach <= 0.5;
}

/** A full ring turns without end. One with empty places stops at its first and last channel. */
export const withinStops = (position: number, count: number): number =>
  count < DETENTS ? Math.max(0, Math.min(count - 1, position)) : position;

export const placeAt = (position: number): number =>
  ((Math.round(position) % DETENTS) + DETENTS) % DETENTS;
