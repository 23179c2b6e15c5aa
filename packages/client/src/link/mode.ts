import { SECOND } from '@goodcheck/rules/clock';
import type { NetworkMode } from './link';

/** A socket that is back within this time was no outage. */
const GRACE_MS = 2 * SECOND;
/** A socket that ends an outage and is lost again within this time is flapping. */
const SHAKY_MS = 30 * SECOND;
/** How long a flapping socket must stay up to be believed. */
const PROOF_MS = 5 * SECOND;

export interface Signs {
  /** Only our own server can bring it up, so a captive portal counts for nothing. */
  socketUp: boolean;
  /** The device has a pass, and is on Wi-Fi or linked to a peer. */
  canGoLocal: boolean;
}

export interface Detection {
  mode: NetworkMode;
  socketUp: boolean;
  /** When the socket last came or went. */
  since: number;
  endedOutage: boolean;
  flapping: boolean;
  /** When the mode would next change with no new sign. */
  dueAt: number;
}

export const startDetection = (now: number): Detection => ({
  mode: 'offline',
  socketUp: false,
  since: now,
  endedOutage: false,
  flapping: false,
  dueAt: Infinity,
});

export function detect(before: Detection, { socketUp, canGoLocal }: Signs, now: number): Detection {
  // A clock that is set back must not put the next change off.
  const next = { ...before, since: Math.min(before.since, now), dueAt: Infinity };
  if (socketUp !== before.socketUp) {
    Object.assign(next, { socketUp, since: now });
    if (socketUp) next.endedOutage = before.mode === 'local';
    else next.flapping = before.endedOutage && now - before.since < SHAKY_MS;
  }

  const waiting = (ms: number, until: NetworkMode, after: NetworkMode) =>
    now < next.since + ms
      ? { ...next, mode: until, dueAt: next.since + ms }
      : { ...next, mode: after };
  if (!canGoLocal) return { ...next, mode: socketUp ? 'cloud' : 'offline' };
  if (socketUp)
    return waiting(next.flapping && before.mode === 'local' ? PROOF_MS : 0, 'local', 'cloud');
  return waiting(next.flapping ? 0 : GRACE_MS, 'offline', 'local');
}
