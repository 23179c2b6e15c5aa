import type { PhotoFiles } from '@goodcheck/client/messages/photos';

export function createMemoryPhotoFiles(): PhotoFiles & { files: Map<string, ArrayBuffer> } {
  const files = new Map<string, ArrayBuffer>();
  return {
    files,
    write: (name, jpeg) => Promise.resolve(void files.set(name, jpeg.slice(0))),
    read: (name) => Promise.resolve(files.get(name)),
    uri: (name) => Promise.resolve(files.has(name) ? `memory:${name}` : undefined),
    remove: (name) => Promise.resolve(void files.delete(name)),
    erase() {
      files.clear();
      return Promise.resolve();
    },
  };
}
