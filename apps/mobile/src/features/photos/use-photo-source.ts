import type { PhotoSize } from '@goodcheck/contracts/media';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStation } from '../../shell/context';

/** A phone's image view fetches the photo, and caches it until sign-out. */
export function usePhotoSource(imageKey: string, size: PhotoSize): ImageSource | undefined {
  const { photos } = useStation().messages;
  return useMemo(() => photos.source(imageKey, size), [photos, imageKey, size]);
}
