import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import type { AttemptLimit } from './attempts';
import { keyedHash } from './keyed-hash';

/** How many networks it takes to use up one of an address's limits. */
const SHARES = 5;

/** Whoever, on one network, says that an email address is theirs. */
export interface Claimant {
  email: string;
  /** Hashed with the address, so a crew behind one router has nothing in common. */
  network: Buffer;
}

/** A network is one IPv4 address, or the IPv6 /48 that a single subscriber may be given. */
export function claimantOf(ctx: Context, email: string, ip: string): Claimant {
  const prefix = ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 6).join('.') : ip;
  return { email, network: keyedHash(ctx, 'network', email, prefix) };
}

/** The counters that a claimant's attempt goes on: first their network's share, then the address's. */
export const sharesOf = (
  share: AttemptLimit,
  { email, network }: Claimant,
): [AttemptLimit, who: string][] => [
  [share, network.toString('hex')],
  [{ ...share, max: share.max * SHARES }, email],
];
