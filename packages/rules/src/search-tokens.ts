/** A word, a number, an emoji, or one character of a script that is written without spaces. */
export interface Token {
  kind: 'word' | 'number' | 'sign';
  /** Its folded spelling. */
  text: string;
  /** Where it stands in the original, in UTF-16 units. */
  start: number;
  end: number;
}

/** Thai, Lao, Burmese, Khmer, Korean, Japanese and Chinese. */
const unspaced =
  '[\\u0E01-\\u0EFF\\u1000-\\u109F\\u1100-\\u115F\\u1780-\\u17FF\\u3005-\\u9FFF\\uAC00-\\uD7A3' +
  '\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{3FFFF}]';
const syllable = `(?=\\p{L})${unspaced}[\\p{M}\\u1160-\\u11FF\\uFF9E\\uFF9F]{0,8}`;
const letter = `(?!${unspaced}|\\p{Extended_Pictographic})\\p{L}`;
const word = `${letter}(?:${letter}|\\p{M}|['’\\u00AD\\u200C\\u200D](?=${letter})){0,63}`;
const pattern = new RegExp(
  `(${word})|(\\p{N}{1,64})|${syllable}|\\p{Regional_Indicator}{2}|\\p{Extended_Pictographic}`,
  'gu',
);

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points, which typists leave out. */
const accents = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670]/g;
const joiners = /['’ʼ\u00AD\u0640\u200C\u200D]/g;
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** The spelling that is the same however case and accents were typed. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(accents, '')
    .replace(joiners, '')
    .replace(/[^ -~]/g, (character) => plainLetters[character] ?? character)
    .normalize('NFC');

/** A ligature can unfold into a whole phrase, and PostgreSQL refuses a token of 2 kB. */
const MAX_TOKEN_UNITS = 128;

export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(pattern), (match): Token => ({
    kind: match[1] ? 'word' : match[2] ? 'number' : 'sign',
    text: fold(match[0]).slice(0, MAX_TOKEN_UNITS),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((token) => token.text !== '');
}

const pluralEndings = [
  [/(...)s$/, '$1'],
  [/(..(?:[sxzo]|[cs]h))es$/, '$1'],
  [/(..)ies$/, '$1y'],
] as const;

/** A spelling, then each singular that it could be the plural of. */
export const withSingulars = (text: string): string[] => [
  ...new Set([text, ...pluralEndings.map(([ending, singular]) => text.replace(ending, singular))]),
];

/** A message's tokens, each with all the spellings that find it. */
export function indexText(text: string): (Token & { forms: string[] })[] {
  return tokenize(text).map((token, at, tokens) => {
    if (token.kind !== 'word') return { ...token, forms: [token.text] };
    const spellings = [token.text];
    const next = tokens[at + 1];
    if (next?.kind === 'word' && /^[-‐‑–]$/.test(text.slice(token.end, next.start))) {
      spellings.push(token.text + next.text);
    }
    // "O’Brien" and "l’équipe" are also found by what follows the apostrophe.
    const stem = /['’](.{3,})/.exec(text.slice(token.start, token.end))?.[1];
    if (stem) spellings.push(fold(stem));
    return { ...token, forms: spellings.filter(Boolean).flatMap(withSingulars) };
  });
}
