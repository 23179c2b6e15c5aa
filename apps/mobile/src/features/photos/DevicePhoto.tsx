import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../shell/context';

interface Props {
  /** Names the photo on screen. Once shown it stays, even after its file has gone. */
  id: string;
  file: string | null;
  fit?: 'cover' | 'contain';
}

/** A photo that the server does not have yet, drawn over its parent's content. */
export function DevicePhoto({ id, file, fit }: Props) {
  const { photoFiles } = usePlatform();
  const { data: uri } = useQuery({
    queryKey: ['device photo', id],
    queryFn: async () => (await photoFiles.uri(file ?? '')) ?? null,
    enabled: file !== null,
    staleTime: 'static',
    gcTime: 0,
  });
  if (!uri) return null;
  return (
    <Image
      key={uri}
      accessibilityLabel=""
      source={uri}
      contentFit={fit}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
