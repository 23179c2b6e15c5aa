import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../core/store';
import type { Base } from '../station/base';
import { unsent, type QueueChange, type Unsent } from './queue';

const KEY = 'outbox';

/** One unreadable entry leaves the others whole. */
const savedQueue = z
  .array(unsent.nullable().catch(null))
  .transform((entries) => entries.filter((entry) => entry !== null))
  .catch([]);

interface SavedQueue {
  state: Store<{ queue: Unsent[] }>;
  /** Shows at once, and resolves when it is saved. */
  change: (change: QueueChange) => Promise<void>;
}

/**
 * The saved copy is changed rather than overwritten, since another tab of the same browser may
 * have put its own messages there.
 */
export async function openSavedQueue({ storage, notices }: Base): Promise<SavedQueue> {
  const read = async () => savedQueue.parse(JSON.parse((await storage.getItem(KEY)) ?? '[]'));
  const queue = await read();
  const state = createStore(() => ({ queue }));
  const unsaved: QueueChange[] = [];
  let saving = Promise.resolve();

  async function save() {
    const changes = [...unsaved];
    if (changes.length === 0) return;
    const next = changes.reduce((saved, change) => change(saved), await read());
    await storage.setItem(KEY, JSON.stringify(next));
    unsaved.splice(0, changes.length);
  }

  const warn = () =>
    notices.show({
      tone: 'danger',
      text: 'Can’t save on this device. Keep the app open until your messages are sent.',
    });

  return {
    state,
    change(change) {
      state.setState((current) => ({ queue: change(current.queue) }));
      unsaved.push(change);
      return (saving = saving.then(save).catch(warn));
    },
  };
}
