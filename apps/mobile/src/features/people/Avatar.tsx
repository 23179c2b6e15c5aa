import type { Member } from '@goodcheck/contracts/members';
import { Disc, Text, type Accent } from '../../design-system';
import { StoredPhoto } from '../photos/StoredPhoto';

function initials(name: string): string {
  const words = name.split(' ');
  const ends = words.filter((_, at) => at === 0 || at === words.length - 1);
  return ends
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface Props {
  person: Pick<Member, 'displayName'> & Partial<Pick<Member, 'avatarKey'>>;
  size?: number;
  accent?: Accent;
}

export function Avatar({ person, size = 44, accent }: Props) {
  return (
    <Disc size={size} fill={accent}>
      <Text
        aria-hidden
        allowFontScaling={false}
        variant={size > 64 ? 'display' : 'smallStrong'}
        colour={accent && 'onAccent'}
      >
        {initials(person.displayName)}
      </Text>
      {person.avatarKey && <StoredPhoto imageKey={person.avatarKey} />}
    </Disc>
  );
}
