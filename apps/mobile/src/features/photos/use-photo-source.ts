import type { PhotoSize } from '@goodcheck/contracts/media';
import { useMemo } from 'react';
import { useStation } from '../../shell/context';
import type { PhotoSource } from './photo-source';

/** A phone's image view fetches the photo, and caches it until sign-out. */
export function usePhotoSource(imageKey: string, size: PhotoSize): PhotoSource {
  const { photos } = useStation().messages;
  return { source: useMemo(() => photos.source(imageKey, size), [photos, imageKey, size]) };
}
