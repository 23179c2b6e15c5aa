import type { Range } from '@goodcheck/rules/search';
import { Fragment, type ReactNode } from 'react';

export interface Mark extends Range {
  draw: (part: string) => ReactNode;
}

/** Goes inside a `Text`. Of two marks that overlap, the earlier is drawn. */
export function MarkedText({ text, marks }: { text: string; marks: Mark[] }) {
  const parts: ReactNode[] = [];
  let at = 0;
  for (const { start, end, draw } of [...marks].sort((a, b) => a.start - b.start)) {
    if (start < at) continue;
    parts.push(
      text.slice(at, start),
      <Fragment key={start}>{draw(text.slice(start, end))}</Fragment>,
    );
    at = end;
  }
  return [...parts, text.slice(at)];
}
