import type { Member } from '@goodcheck/contracts/members';

export const byName = (members: Member[]): Member[] =>
  [...members].sort((a, b) =>
    a.displayName.localeCompare(b.displayName, undefined, { numeric: true }),
  );
