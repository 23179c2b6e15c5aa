import type { ImageSource } from 'expo-image';

export interface PhotoSource {
  source: ImageSource | undefined;
  /** It could not be fetched. */
  failed?: boolean;
}
