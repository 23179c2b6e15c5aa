import type { PhotoFiles } from '@goodcheck/client/messages/photos';
import { PHOTO_TYPE } from '@goodcheck/contracts/media';
import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('goodcheck-outbox', 'photos');
const uris = new Map<string, string>();

const read = (name: string) => get<ArrayBuffer>(name, store);

function release(name: string) {
  URL.revokeObjectURL(uris.get(name) ?? '');
  uris.delete(name);
}

export const photoFiles: PhotoFiles = {
  read,
  write: (name, jpeg) => set(name, jpeg, store),
  async uri(name) {
    const jpeg = await read(name);
    if (jpeg && !uris.has(name)) {
      uris.set(name, URL.createObjectURL(new Blob([jpeg], { type: PHOTO_TYPE })));
    }
    return uris.get(name);
  },
  remove(name) {
    release(name);
    return del(name, store);
  },
  erase() {
    [...uris.keys()].forEach(release);
    return clear(store);
  },
};
