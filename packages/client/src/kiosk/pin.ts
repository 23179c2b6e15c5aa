import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Modest, since a cheap handset runs these in an interpreter. The keychain guards the hash. */
const ROUNDS = 10_000;
const FREE_TRIES = 3;
const FIRST_WAIT_MS = 30 * SECOND;
const LONGEST_WAIT_MS = 30 * MINUTE;

export const hashedPin = z.object({ salt: z.string(), rounds: z.int(), hash: z.string() });
type HashedPin = z.infer<typeof hashedPin>;

const derive = async (pin: string, { salt, rounds }: Omit<HashedPin, 'hash'>) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds, dkLen: 32 }));

export async function hashPin(pin: string, salt: Uint8Array): Promise<HashedPin> {
  const recipe = { salt: bytesToHex(salt), rounds: ROUNDS };
  return { ...recipe, hash: await derive(pin, recipe) };
}

export const pinMatches = async (pin: string, hashed: HashedPin): Promise<boolean> =>
  (await derive(pin, hashed)) === hashed.hash;

/** The wait after this many wrong PINs. */
export const waitAfter = (misses: number): number =>
  misses < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (misses - FREE_TRIES), LONGEST_WAIT_MS);
