import { z } from 'zod';
import { openSharedStore, type Store } from '../core/store';
import type { Base } from '../station/base';
import { unsent, type QueueChange, type Unsent } from './queue';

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

export async function openSavedQueue({ storage }: Base): Promise<SavedQueue> {
  const { state, change } = await openSharedStore(storage, 'outbox', savedQueue);
  return { state, change: (edit) => change(({ queue }) => ({ queue: edit(queue) })) };
}
