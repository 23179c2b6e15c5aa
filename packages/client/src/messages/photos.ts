import { API_PREFIX, type Output } from '@goodcheck/contracts/endpoint';
import { getPhoto, PHOTO_TYPE, uploadPhoto, type PhotoSize } from '@goodcheck/contracts/media';
import { Refusal } from '@goodcheck/contracts/refusals';
import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import type { Base } from '../station/base';

/** An upload may take as long as it needs, but may not stand still for longer than this. */
const STALL_MS = 30 * SECOND;

/** Upright, no larger than the server keeps, and with no metadata. */
export interface Photo {
  jpeg: ArrayBuffer;
  width: number;
  height: number;
}

/** The device's own copies of photos that wait to be sent. They survive a restart. */
export interface PhotoFiles {
  write: (name: string, jpeg: ArrayBuffer) => Promise<void>;
  read: (name: string) => Promise<ArrayBuffer | undefined>;
  /** An address at which a screen can show it. */
  uri: (name: string) => Promise<string | undefined>;
  remove: (name: string) => Promise<void>;
  /** Removes them all, and what the device has cached of other people's photos. */
  erase: () => Promise<void>;
}

/** A file that cannot be removed now goes at sign-out. */
export const discardPhoto = (files: PhotoFiles, name: string): void =>
  void files.remove(name).catch(() => undefined);

export interface Photos {
  /** Gives the `imageKey`. `onProgress` gets the share sent, from 0 to 1. */
  upload: (jpeg: ArrayBuffer, onProgress?: (share: number) => void) => Promise<string>;
  /** The request that fetches a stored photo. */
  source: (key: string, size: PhotoSize) => { uri: string; headers: Record<string, string> };
}

export function createPhotos({ api, ports, token, onErase }: Base): Photos {
  onErase(ports.photoFiles.erase);
  return {
    async upload(jpeg, onProgress) {
      const request = new AbortController();
      const stall = createAlarm(ports.clock);
      const watch = () => stall.set(STALL_MS, () => request.abort());
      watch();
      try {
        const { data } = await api.http.post<Partial<Output<typeof uploadPhoto>>>(
          uploadPhoto.path,
          jpeg,
          {
            headers: { 'Content-Type': PHOTO_TYPE },
            timeout: 0,
            signal: request.signal,
            onUploadProgress({ progress = 0 }) {
              watch();
              onProgress?.(progress);
            },
          },
        );
        // A captive portal answers 200 with its own page.
        if (!data.imageKey) throw new Refusal('unreachable');
        return data.imageKey;
      } finally {
        stall.clear();
      }
    },
    source: (key, size) => ({
      uri: `${ports.serverUrl}${API_PREFIX}${getPhoto.path.replace(':key', key)}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
  };
}
