import type { PhotoFiles } from '@goodcheck/client/messages/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Not in the cache folder, which the system empties when space runs short.
const folder = () => new Directory(Paths.document, 'outbox');
const fileOf = (name: string) => new File(folder(), `${name}.jpg`);

function existing(name: string) {
  const file = fileOf(name);
  return file.exists ? file : undefined;
}

export const photoFiles: PhotoFiles = {
  write(name, jpeg) {
    folder().create({ idempotent: true });
    fileOf(name).write(new Uint8Array(jpeg));
    return Promise.resolve();
  },
  read: async (name) => existing(name)?.arrayBuffer(),
  uri: (name) => Promise.resolve(existing(name)?.uri),
  remove: (name) => Promise.resolve(existing(name)?.delete()),
  async erase() {
    const redrawn = new Directory(Paths.cache, 'ImageManipulator');
    for (const held of [folder(), redrawn]) if (held.exists) held.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
