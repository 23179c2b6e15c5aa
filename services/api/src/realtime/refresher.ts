import pLimit from 'p-limit';

interface Refresher {
  /** Resolves when a run that began no earlier than this call has ended. */
  refresh: () => Promise<void>;
  /** The last run that was asked for, until it ends. */
  underWay: () => Promise<void> | undefined;
}

/** Runs `task` one at a time. Calls share a run that has yet to begin, since it will see all their changes. */
export function createRefresher(task: () => Promise<void>): Refresher {
  const inTurn = pLimit(1);
  let last = Promise.resolve();
  return {
    refresh() {
      if (inTurn.pendingCount === 0) last = inTurn(task);
      return last;
    },
    underWay: () => (inTurn.activeCount > 0 ? last : undefined),
  };
}
