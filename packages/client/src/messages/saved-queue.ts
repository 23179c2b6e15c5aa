import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { readSaved, type Store } from '../core/store';
import type { Base } from '../station/base';
import { unsent, type QueueChange, type Unsent } from './queue';

const KEY = 'outbox';

/** One unreadable entry leaves the others whole. */
const savedQueue = z.object({
  queue: z
    .array(unsent.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null))
    .catch([]),
});

interface SavedQueue {
  state: Store<{ queue: Unsent[] }>;
  /** Shows at once, and resolves when it is saved. */
  change: (change: QueueChange) => Promise<void>;
}

/**
 * The saved copy is changed rather than overwritten, since another tab of the same browser may
 * have put its own messages there.
 */
export async function openSavedQueue({ storage }: Base): Promise<SavedQueue> {
  const read = async () => savedQueue.parse(await readSaved(storage, KEY)).queue;
  const queue = await read();
  const state = createStore(() => ({ queue }));
  const unsaved: QueueChange[] = [];
  let saving = Promise.resolve();

  async function save() {
    const changes = [...unsaved];
    if (changes.length === 0) return;
    const next = changes.reduce((saved, change) => change(saved), await read());
    await storage.setItem(KEY, JSON.stringify({ queue: next }));
    unsaved.splice(0, changes.length);
  }

  return {
    state,
    change(change) {
      state.setState((current) => ({ queue: change(current.queue) }));
      unsaved.push(change);
      // What cannot be saved now is saved with the next change.
      return (saving = saving.then(save).catch(() => undefined));
    },
  };
}
