import type { Phrase, Query, Term } from '@goodcheck/rules/search';
import { indexText } from '@goodcheck/rules/search-tokens';

/**
 * Each word is indexed under its shelf: one hub, and this many steps of its cursor. So no look-up
 * meets more messages than that, however common the word or long the history.
 */
export const SHELF_STEPS = 4096;

/** Two hubs may share a shelf's name, which costs only time. */
export const shelfOf = (hubId: string, seq: number): string =>
  `${hubId.slice(0, 5)}${Math.floor(seq / SHELF_STEPS)}`;

// These write PostgreSQL's own notation, to be cast. Its parsers would split the tokens again.

const lexeme = (shelf: string, text: string) => `'${shelf}/${text.replace(/['\\]/g, '$&$&')}'`;

export const toTsvector = (shelf: string, text: string): string =>
  indexText(text)
    .flatMap(({ forms }, at) => forms.map((form) => `${lexeme(shelf, form)}:${at + 1}`))
    .join(' ');

const anyOf = (options: string[]) => `(${options.join(' | ')})`;

export function toTsquery(shelf: string, query: Query): string {
  const termQuery = ({ forms, prefix }: Term) =>
    anyOf(forms.map((form) => lexeme(shelf, form) + (form === prefix ? ':*' : '')));

  const phraseQuery = (phrase: Phrase) =>
    phrase
      .map((term, at) => {
        const before = phrase[at - 1];
        return (before ? `<${term.offset - before.offset}> ` : '') + termQuery(term);
      })
      .join(' ');

  return query.map((clause) => anyOf(clause.map(phraseQuery))).join(' & ');
}
