import type { Channel } from '@goodcheck/contracts/channels';
import type { Pass, Signed, VeiledRoster } from '@goodcheck/contracts/passes';
import type { Roster, SessionNumbers } from '@goodcheck/contracts/roster';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { findMember } from './access';

export interface Signer {
  publicKey: string;
  sign: (content: object) => Signed;
}

/** `secret` is 32 random bytes, in hex. */
export function createSigner(secret: string): Signer {
  const key = hexToBytes(secret);
  return {
    publicKey: bytesToHex(ed25519.getPublicKey(key)),
    sign(content) {
      const text = JSON.stringify(content);
      return { text, signature: bytesToHex(ed25519.sign(utf8ToBytes(text), key)) };
    },
  };
}

export const isSignedBy = (publicKey: string, { text, signature }: Signed): boolean =>
  ed25519.verify(hexToBytes(signature), utf8ToBytes(text), hexToBytes(publicKey), {
    zip215: false,
  });

const NO_SESSIONS: SessionNumbers = { begun: 0, live: [] };

/** A pass that names no session could be that of any which has ended. */
export function sessionHasEnded(
  { sessions }: Pick<Roster, 'sessions'>,
  { userId, sessionNumber: number }: Pick<Pass, 'userId' | 'sessionNumber'>,
): boolean {
  const { begun, live } = sessions?.[userId] ?? NO_SESSIONS;
  return number === undefined ? live.length < begun : number <= begun && !live.includes(number);
}

/** A roster overrides a pass, unless it has yet to hear of that member or that session. */
export const admits = (
  roster: Pick<Roster, 'hubId' | 'version' | 'members' | 'sessions'>,
  pass: Pass,
  now: number,
): boolean =>
  pass.hubId === roster.hubId &&
  pass.expiresAt > now &&
  !sessionHasEnded(roster, pass) &&
  (pass.rosterVersion > roster.version || findMember(roster, pass.userId) !== undefined);

/** Stands for some ids, to someone who already knows them all. */
export const tagOf = (...ids: string[]): string =>
  bytesToHex(sha256(utf8ToBytes(ids.join())).subarray(0, 10));

export const veil = (roster: Roster): VeiledRoster => ({
  ...roster,
  channels: roster.channels.map(({ id, order, restricted, memberIds }) => ({
    tag: tagOf(id),
    order,
    restricted,
    memberTags: memberIds.map((userId) => tagOf(id, userId)),
  })),
});

/** The roster as far as one member can read it: with those channels that they were told of. */
export const unveil = (veiled: VeiledRoster, known: Channel[]): Roster => ({
  ...veiled,
  channels: known.flatMap((channel) => {
    const tag = tagOf(channel.id);
    const listed = veiled.channels.find((each) => each.tag === tag);
    if (!listed) return [];
    const memberIds = veiled.members
      .map(({ userId }) => userId)
      .filter(
        (userId) => listed.restricted && listed.memberTags.includes(tagOf(channel.id, userId)),
      );
    return { ...channel, order: listed.order, restricted: listed.restricted, memberIds };
  }),
});
