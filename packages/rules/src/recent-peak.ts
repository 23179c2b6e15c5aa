/** Half a second of 10 ms frames. */
const BUCKET = 50;

export interface RecentPeak {
  add: (value: number) => void;
  value: () => number;
}

/** The greatest of about the last `count` values. `first` counts as the earliest of them. */
export function createRecentPeak(count: number, first = -Infinity): RecentPeak {
  const full: number[] = [];
  let filling = first;
  let added = 0;
  return {
    add(value) {
      filling = Math.max(filling, value);
      if (++added % BUCKET > 0) return;
      if (full.push(filling) > count / BUCKET) full.shift();
      filling = -Infinity;
    },
    value: () => Math.max(filling, ...full),
  };
}
