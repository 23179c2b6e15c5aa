import type { Photo } from '@goodcheck/client/messages/photos';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto extends Photo {
  /** For a preview. */
  uri: string;
}

/** Gives nothing if the user backs out. Rejects with a refusal that says what to do. */
export type PickPhoto = (source: PhotoSource) => Promise<PickedPhoto | undefined>;
