import type { Phrase, Query, Term } from '@goodcheck/rules/search';
import { indexText } from '@goodcheck/rules/search-tokens';

// These write PostgreSQL's own notation, to be cast. Its parsers would split the tokens again.

const lexeme = (text: string) => `'${text.replace(/['\\]/g, '$&$&')}'`;

/** In each of a hub's messages, so that the one index also narrows a search to its hub. */
const hubLexeme = (hubId: string) => lexeme(`#${hubId}`);

export function toTsvector(hubId: string, text: string): string {
  const entries = indexText(text).flatMap(({ forms }, at) =>
    forms.map((form) => `${lexeme(form)}:${at + 1}`),
  );
  return [hubLexeme(hubId), ...entries].join(' ');
}

const anyOf = (options: string[]) => `(${options.join(' | ')})`;

const termQuery = ({ forms, prefix }: Term) =>
  anyOf(forms.map((form) => lexeme(form) + (form === prefix ? ':*' : '')));

const phraseQuery = (phrase: Phrase) =>
  phrase
    .map((term, at) => {
      const before = phrase[at - 1];
      return (before ? `<${term.offset - before.offset}> ` : '') + termQuery(term);
    })
    .join(' ');

export const toTsquery = (hubId: string, query: Query): string =>
  [...query.map((clause) => anyOf(clause.map(phraseQuery))), hubLexeme(hubId)].join(' & ');
