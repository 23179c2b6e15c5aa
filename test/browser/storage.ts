import type { Page } from '@playwright/test';

interface Stored {
  /** Local and session storage. */
  items: Record<string, unknown>;
  /** How much is in IndexedDB, and in Cache Storage. */
  records: number;
  responses: number;
}

/** All that the site has stored in a page's browser. */
export const storedIn = (page: Page): Promise<Stored> =>
  page.evaluate(async () => {
    // As a method, since tsx would wrap a named function in a helper that the page lacks.
    const idb = {
      answer<T>(request: IDBRequest<T>) {
        return new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      },
    };
    const items = Object.fromEntries([localStorage, sessionStorage].flatMap(Object.entries));
    const stored = { items, records: 0, responses: 0 };

    for (const { name = '' } of await indexedDB.databases()) {
      const database = await idb.answer(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        stored.records += await idb.answer(database.transaction(store).objectStore(store).count());
    }
    for (const name of await caches.keys())
      stored.responses += (await (await caches.open(name)).keys()).length;
    return stored;
  });
