import { fitsNearby } from '@goodcheck/client/local/messages/courier';
import type { Unsent } from '@goodcheck/client/messages/queue';
import type { Row } from '@goodcheck/client/messages/rows';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, space, Text, useTheme, type Colour } from '../../../design-system';
import { useHub, useStation } from '../../../shell/context';
import { clockTime } from '../../../shell/words';
import { useNames } from '../use-names';

const senderColours: Colour[] = [
  'blue',
  'yellow',
  'green',
  'violet',
  'teal',
  'pink',
  'lime',
  'sand',
];

const unsentLooks = {
  queued: { icon: 'time-outline', colour: 'quiet', label: 'Queued' },
  nearby: { icon: 'wifi', colour: 'info', label: 'Delivered nearby' },
  tooLarge: { icon: 'time-outline', colour: 'warning', label: 'Over 2 MB: needs the internet' },
  failed: { icon: 'alert-circle', colour: 'danger', label: 'Failed' },
} as const;

function Progress({ message }: { message: Unsent }) {
  const { mode } = useStore(useStation().link.state);
  function stage() {
    if (message.failure) return 'failed';
    if (message.nearby) return 'nearby';
    return mode === 'local' && !fitsNearby(message) ? 'tooLarge' : 'queued';
  }
  const { icon, colour, label } = unsentLooks[stage()];
  return (
    <View style={styles.line}>
      <Icon name={icon} colour={colour} size={16} />
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </View>
  );
}

/** Who sent a run of messages and when, or how far the user's own has got. */
export function Byline({ row, own }: { row: Row; own: boolean }) {
  const { crowded } = useTheme();
  const { members } = useHub();
  const { senderOf } = useNames();
  if ('unsent' in row) return <Progress message={row.unsent} />;
  const seat = members.findIndex(({ userId }) => userId === row.senderId);
  return (
    <View style={[styles.line, crowded && styles.wrapped]}>
      {!own && (
        <Text
          variant="label"
          colour={senderColours[seat % senderColours.length] ?? 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {senderOf(row.message)}
        </Text>
      )}
      <Text variant="label" colour="quiet" style={styles.time}>
        {clockTime(row.at) + (row.status === 'nearby' ? ' · Nearby' : own ? ' · Sent' : '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
