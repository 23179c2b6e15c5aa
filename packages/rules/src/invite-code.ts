import { INVITE_ALPHABET, INVITE_LENGTH } from '@goodcheck/contracts/invites';

const letter = `[${INVITE_ALPHABET}]`;
const half = `${letter}{${INVITE_LENGTH / 2}}`;
const gap = '[\\s\\u200b-\\u2015_-]';

/** Surest first: in a link, alone, after the word "code", and anywhere in a sentence. */
const places = [
  `/JOIN/(${half}${gap}?${half})\\b`,
  `^${gap}*((?:${letter}${gap}*){${INVITE_LENGTH}})$`,
  `\\bCODE\\W{1,4}(${half}${gap}?${half})\\b`,
  `\\b(${half}${gap}?${half})\\b`,
].map((pattern) => new RegExp(pattern));

/** Finds an invite code in what someone typed, scanned or pasted. */
export function readInviteCode(text: string): string | undefined {
  const upper = text.normalize('NFKC').toUpperCase();
  const found = places.map((place) => place.exec(upper)?.[1]).find(Boolean);
  return found?.replace(new RegExp(gap, 'g'), '');
}
