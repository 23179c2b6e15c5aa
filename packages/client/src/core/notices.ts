import { Refusal } from '@goodcheck/contracts/refusals';
import { createAlarm, type Clock } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import type { Store } from './store';

const SHOWN_MS = 5000;

export interface Notice {
  tone: 'info' | 'good' | 'warning' | 'danger';
  text: string;
}

/** Passing news that belongs to no control. One shows at a time, and a newer one replaces it. */
export interface Notices {
  state: Store<{ notice: Notice | null }>;
  show: (notice: Notice) => void;
  dismiss: () => void;
}

/** What to tell the user about anything that was thrown. */
export const explain = (error: unknown): string =>
  error instanceof Refusal ? error.message : 'Something went wrong. Try again.';

export function createNotices(clock: Clock): Notices {
  const state = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  const alarm = createAlarm(clock);
  const dismiss = () => {
    alarm.clear();
    state.setState({ notice: null });
  };
  return {
    state,
    dismiss,
    show(notice) {
      state.setState({ notice });
      alarm.set(SHOWN_MS, dismiss);
    },
  };
}
