import { indexText, tokenize, withSingulars, type Token } from './search-tokens';

const MAX_QUERY_TOKENS = 16;

/** Matches a token that has one of `forms`, or that starts with `prefix`. */
export interface Term {
  forms: string[];
  prefix?: string;
  /** How many tokens after the phrase's first it stands. */
  offset: number;
}
export type Phrase = Term[];
/** A message matches when it holds one phrase of each clause. */
export type Query = Phrase[][];

export interface Range {
  start: number;
  end: number;
}

/** Tokens that were typed with no space between them, such as "sc.24B". */
function splitAtSpaces(query: string): Token[][] {
  const groups: Token[][] = [];
  let end = 0;
  for (const token of tokenize(query).slice(0, MAX_QUERY_TOKENS)) {
    const group = groups.at(-1);
    if (group && !/\s/.test(query.slice(end, token.start))) group.push(token);
    else groups.push([token]);
    end = token.end;
  }
  return groups;
}

/** A group as typed, and run together: "c-stand" also finds "cstand". */
function phrasesOf(group: Token[], unfinished: boolean): Phrase[] {
  const spellings: Pick<Token, 'kind' | 'text'>[][] = [group];
  if (group.length > 1 && group.every(({ kind }) => kind === 'word')) {
    spellings.push([{ kind: 'word', text: group.map(({ text }) => text).join('') }]);
  }
  return spellings.map((tokens) =>
    tokens.map(({ kind, text }, offset) => {
      // "10-1" is not the start of "10-100", nor "24B" of "24 batteries".
      const open = unfinished && offset === tokens.length - 1 && kind === 'word' && text.length > 1;
      return { forms: withSingulars(text), prefix: open ? text : undefined, offset };
    }),
  );
}

/** One phrase, then the other, with at most one token between. */
const inOrder = (firsts: Phrase[], seconds: Phrase[]): Phrase[] =>
  firsts.flatMap((first) =>
    seconds.flatMap((second) =>
      [0, 1].map((gap) => [
        ...first,
        ...second.map((term) => ({ ...term, offset: first.length + gap + term.offset })),
      ]),
    ),
  );

/**
 * Words match in any order. A number or a very short word says little alone, so it leans on a
 * neighbour: back, as in "gate 4", or ahead, as in "A cam".
 */
function leaning([token, ...others]: Token[], at: number, { length }: Token[][]) {
  const slight = token?.kind === 'number' || (token?.kind === 'word' && token.text.length <= 2);
  if (!slight || others.length > 0) return undefined;
  return at > 0 && (token.kind === 'number' || at === length - 1) ? 'back' : 'ahead';
}

/** Empty when there is nothing to search for. */
export function parseQuery(query: string): Query {
  const groups = splitAtSpaces(query);
  const leans = groups.map(leaning);
  const clauses = groups.map((group, at) => phrasesOf(group, at === groups.length - 1));
  const tiedToNext = (at: number) => leans[at] === 'ahead' || leans[at + 1] === 'back';
  return clauses.flatMap((clause, at) => {
    const next = clauses[at + 1];
    if (next && tiedToNext(at)) return [inOrder(clause, next)];
    return tiedToNext(at - 1) ? [] : [clause];
  });
}

/** The parts of `text` that a query matches, in order. Empty when it does not match. */
export function findMatches(text: string, query: Query): Range[] {
  const tokens = indexText(text);
  const fits = ({ forms, prefix, offset }: Term, at: number) =>
    tokens[at + offset]?.forms.some(
      (form) => forms.includes(form) || (prefix !== undefined && form.startsWith(prefix)),
    );
  const placesOf = (phrase: Phrase) =>
    tokens.flatMap((_, at) =>
      phrase.every((term) => fits(term, at)) ? phrase.map(({ offset }) => at + offset) : [],
    );
  const places = query.map((clause) => clause.flatMap(placesOf));
  if (places.some(({ length }) => length === 0)) return [];
  const matched = new Set(places.flat());
  return tokens.filter((_, at) => matched.has(at)).map(({ start, end }) => ({ start, end }));
}
