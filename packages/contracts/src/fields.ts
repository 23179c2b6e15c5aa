import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const id = z.guid('Use a UUID.').toLowerCase();
export const byId = z.object({ id });
export const timestamp = z.iso.datetime();

/** A write that is sent again with the same `clientId` changes nothing. */
export const clientId = id;

/** Characters as people count them: a flag, or a letter with its accent, is one. */
export const countCharacters = countGraphemes;

/** UTF-16 units allowed for each character. The longest emoji takes 15. */
export const UNITS_PER_CHARACTER = 16;

const unprintable = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const visible = /[^\s\p{Cf}\p{M}]/u;

/** One line of 1 to `max` characters, with stray spaces removed. */
export function name(max: number) {
  const tooLong = `Use at most ${max} characters.`;
  return z
    .string('Enter a name.')
    .trim()
    .max(max * UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' '))
    .refine((text) => visible.test(text), { error: 'Enter a name.', abort: true })
    .refine((text) => !unprintable.test(text), 'Remove the hidden control character.')
    .refine((text) => countCharacters(text) <= max, tooLong);
}
