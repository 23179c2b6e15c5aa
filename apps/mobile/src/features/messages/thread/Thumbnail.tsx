import type { Row } from '@goodcheck/client/messages/rows';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, radius, space, useTheme } from '../../../design-system';
import { useStation } from '../../../shell/context';
import { DevicePhoto } from '../../photos/DevicePhoto';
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
  const file = 'unsent' in row ? row.clientId : row.message.imageKey;
  const tallest = compact ? 1 / ASPECT.tallest : ASPECT.tallest;
  const aspectRatio = Math.min(Math.max(width / height, tallest), ASPECT.widest);
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colours.raised }]}>
      <Icon name="image-outline" colour="quiet" size={32} />
      {/* Once sent, the device's own copy stays on screen under the server's. */}
      <DevicePhoto id={row.key} file={row.status === 'sent' ? null : file} />
      {row.status === 'sent' && file && <StoredPhoto imageKey={file} />}
      {'unsent' in row && <Progress clientId={row.clientId} />}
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
