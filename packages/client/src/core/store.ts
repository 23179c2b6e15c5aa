import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from './storage';

/** Live state as its readers see it. Only its owner changes it. */
export type Store<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Gives an empty object for an item that is missing or damaged, so that the app still opens. */
export async function readSaved(storage: KeyValueStore, key: string): Promise<object> {
  const text = await storage.getItem(key);
  try {
    return { ...(JSON.parse(text ?? '{}') as object) };
  } catch {
    return {};
  }
}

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
  store.subscribe((state) => void storage.setItem(key, JSON.stringify(state)));
  return store;
}
