import type { Row } from '@goodcheck/client/messages/rows';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, radius, space, useTheme } from '../../../design-system';
import { usePlatform, useStation } from '../../../shell/context';
import { StoredPhoto } from '../../photos/StoredPhoto';

/** A photo that is taller or wider than this is cropped until it is opened. */
const ASPECT = { tallest: 3 / 4, widest: 5 / 2 };

function Progress({ clientId }: { clientId: string }) {
  const { colours } = useTheme();
  const share = useStore(useStation().messages.outbox.progress, (all) => all[clientId]);
  if (share === undefined) return null;
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colours.page }]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: colours.action }]} />
    </View>
  );
}

export function Thumbnail({ row, width, height }: { row: Row; width: number; height: number }) {
  const { colours, compact } = useTheme();
  const { photoFiles } = usePlatform();
  // Once sent, the device's own copy stays on screen under the server's.
  const { data: ownCopy } = useQuery({
    queryKey: ['queued photo', row.key],
    queryFn: async () => (await photoFiles.uri(row.clientId)) ?? null,
    enabled: row.status !== 'sent',
    staleTime: 'static',
    gcTime: 0,
  });
  const tallest = compact ? 1 / ASPECT.tallest : ASPECT.tallest;
  const aspectRatio = Math.min(Math.max(width / height, tallest), ASPECT.widest);
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colours.raised }]}>
      <Icon name="image-outline" colour="quiet" size={32} />
      {ownCopy && <Image key={ownCopy} alt="" source={ownCopy} style={StyleSheet.absoluteFill} />}
      {row.status === 'sent' ? (
        row.message.imageKey && <StoredPhoto imageKey={row.message.imageKey} />
      ) : (
        <Progress clientId={row.clientId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    padding: 2,
    borderRadius: radius.capsule,
  },
  done: { height: space.sm, borderRadius: radius.capsule },
});
