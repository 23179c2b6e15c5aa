import { parseJson } from '@goodcheck/contracts/json';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from './storage';

/** Live state as its readers see it. Only its owner changes it. */
export type Store<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

const anyObject = z.looseObject({});

/** Gives an empty object for an item that is missing or damaged, so that the app still opens. */
export const parseSaved = (text: string | null): object => parseJson(anyObject, text ?? '') ?? {};

export const readSaved = async (storage: KeyValueStore, key: string): Promise<object> =>
  parseSaved(await storage.getItem(key));

/**
 * State that is saved on each change and read back at start. Every field of `schema` has a
 * `.catch()` default, so a missing or unreadable field leaves the others whole.
 */
export async function openSavedStore<T extends object>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<StoreApi<T>> {
  const saved = await readSaved(storage, key);
  const store = createStore<T>(() => schema.parse(saved));
  // After a write that fails, the state lives on in memory and is saved whole with its next change.
  store.subscribe(
    (state) => void storage.setItem(key, JSON.stringify(state)).catch(() => undefined),
  );
  return store;
}

interface SharedStore<T> {
  state: Store<T>;
  /** Shows at once, and resolves when it is saved. `edit` runs again on the saved copy. */
  change: (edit: (state: T) => Partial<T>) => Promise<void>;
}

/**
 * Saved state that must not be lost. The saved copy is changed rather than overwritten, since
 * another tab of the same browser may have put its own entries there.
 */
export async function openSharedStore<T extends object>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<SharedStore<T>> {
  const read = async () => schema.parse(await readSaved(storage, key));
  const initial = await read();
  const state = createStore<T>(() => initial);
  const unsaved: ((state: T) => Partial<T>)[] = [];
  let saving = Promise.resolve();

  async function save() {
    const edits = [...unsaved];
    if (edits.length === 0) return;
    const next = edits.reduce<T>((saved, edit) => ({ ...saved, ...edit(saved) }), await read());
    await storage.setItem(key, JSON.stringify(next));
    unsaved.splice(0, edits.length);
  }

  return {
    state,
    change(edit) {
      // Listed first, since a subscriber may answer with a change of its own.
      unsaved.push(edit);
      state.setState(edit);
      // What cannot be saved now is saved with the next change.
      return (saving = saving.then(save).catch(() => undefined));
    },
  };
}
