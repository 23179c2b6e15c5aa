import { createSpareNeed, type Path, type SpareNeed } from '@goodcheck/rules/spare-need';
import type { Connection } from '../connection';

const needs = new WeakMap<Connection, SpareNeed>();

/** A talker cannot tell that its frames are being held up, so it is told. */
export function watchUplink(talker: Connection, frame: Buffer, path: Path, now: number): void {
  if (!needs.has(talker)) needs.set(talker, createSpareNeed());
  const forMs = needs.get(talker)?.(frame, path, now);
  if (forMs !== undefined) talker.send({ type: 'relay.spare', forMs });
}
