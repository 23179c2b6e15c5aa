import type { PhotoSize } from '@goodcheck/contracts/media';
import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStation } from '../../shell/context';
import { usePhotoSource } from './use-photo-source';

interface Props {
  imageKey: string;
  size?: PhotoSize;
  fit?: 'cover' | 'contain';
  onLoad?: () => void;
  onFailed?: (failed: boolean) => void;
}

/** A photo from the server, drawn over its parent's content once it has loaded. */
export const StoredPhoto = memo(function StoredPhoto({
  imageKey,
  size = 'thumbnail',
  fit = 'cover',
  onLoad,
  onFailed,
}: Props) {
  const { mode } = useStore(useStation().link.state);
  const [failedIn, setFailedIn] = useState<string>();
  const { source, failed: unfetched = false } = usePhotoSource(imageKey, size);
  // One that failed is fetched again when the network changes.
  const attempt = `${imageKey} ${mode}`;
  const failed = unfetched || failedIn === attempt;
  useEffect(() => onFailed?.(failed), [onFailed, failed]);
  if (failed) return null;
  return (
    <Image
      key={imageKey}
      accessibilityLabel=""
      source={source}
      contentFit={fit}
      onError={() => setFailedIn(attempt)}
      onLoad={() => {
        setFailedIn(undefined);
        onLoad?.();
      }}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
});
