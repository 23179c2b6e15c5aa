import type { Member } from '@goodcheck/contracts/members';
import type { Range } from '@goodcheck/rules/search';
import { fold } from '@goodcheck/rules/search-tokens';

type Named = Pick<Member, 'userId' | 'displayName'>;

const inWord = (character = '') => /[\p{L}\p{N}]/u.test(character);
/** As in an email address, which mentions nobody. */
const followsName = (text: string, at: number) => /\w/.test(text[at - 1] ?? '');

/** Each "@Name" in a text, in any letter case. The longest name wins, and of equal ones the first. */
export function findMentions(text: string, people: Named[]): (Range & { userId: string })[] {
  const longestFirst = [...people].sort((a, b) => b.displayName.length - a.displayName.length);
  const found: (Range & { userId: string })[] = [];
  for (const { index: start } of text.matchAll(/@/g)) {
    if (followsName(text, start) || start < (found.at(-1)?.end ?? 0)) continue;
    const endOf = ({ displayName }: Named) => start + 1 + displayName.length;
    const person = longestFirst.find(
      (each) =>
        text.slice(start + 1, endOf(each)).toLowerCase() === each.displayName.toLowerCase() &&
        !inWord(text[endOf(each)]),
    );
    if (person) found.push({ start, end: endOf(person), userId: person.userId });
  }
  return found;
}

/** Where the mention being typed at the end of `typed` starts, and who it could be. */
export function suggestMentions<P extends Named>(
  typed: string,
  people: P[],
): { start: number; people: P[] } {
  const start = typed.lastIndexOf('@');
  if (start < 0 || followsName(typed, start)) return { start, people: [] };
  const begun = ` ${fold(typed.slice(start + 1))}`;
  return {
    start,
    people: people.filter(({ displayName }) => ` ${fold(displayName)}`.includes(begun)),
  };
}
