import type { PhotoSize } from '@goodcheck/contracts/media';
import { HOUR } from '@goodcheck/rules/clock';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStation } from '../../shell/context';
import type { PhotoSource } from './photo-source';

/** The browser may not cache a photo, so the station's memory holds it, and loses it at sign-out. */
export function usePhotoSource(imageKey: string, size: PhotoSize): PhotoSource {
  const { api, messages } = useStation();
  const { uri } = messages.photos.source(imageKey, size);
  const { data: jpeg, isError } = useQuery({
    queryKey: [uri],
    queryFn: async () => (await api.http.get<Blob>(uri, { responseType: 'blob', timeout: 0 })).data,
    // A photo never changes, but one that failed is fetched again on reconnecting.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: HOUR,
  });
  const source = useMemo(() => jpeg && { uri: URL.createObjectURL(jpeg) }, [jpeg]);
  useEffect(() => source && (() => URL.revokeObjectURL(source.uri)), [source]);
  return { source, failed: isError };
}
