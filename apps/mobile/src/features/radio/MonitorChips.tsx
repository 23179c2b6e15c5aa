import { sideChannels } from '@goodcheck/client/radio/listening';
import type { Channel } from '@goodcheck/contracts/channels';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Disc, Icon, radius, space, Tap, target, Text, useTheme } from '../../design-system';
import { showLastingSheet } from '../../navigation/LastingSheet';
import { useHub, useStation } from '../../shell/context';
import { channelTitle } from '../../shell/words';
import { InviteNudge } from './InviteNudge';
import { MonitorSheet } from './MonitorSheet';
import { TalkKey } from './talk/TalkKey';

/** Lit while someone talks on its channel. Holding it replies there. */
function MonitorChip({ channel, among }: { channel: Channel; among: number }) {
  const { colours } = useTheme();
  const { radio } = useStation();
  const talker = useStore(radio.traffic, (traffic) => traffic[channel.id]?.talker);
  const replying = useStore(radio.state, (state) => state.transmission?.channelId === channel.id);
  const stacked = among > 2;
  const lit = replying ? 'action' : talker && 'good';
  const words = {
    colour: lit && 'onAccent',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <TalkKey
      replyOn={channel.id}
      aria-label={`Reply on ${channelTitle(channel)}${talker ? `, ${talker.name} is talking` : ''}`}
      style={[
        styles.chip,
        among === 2 && styles.paired,
        stacked && styles.stacked,
        { backgroundColor: colours[lit ?? 'card'] },
      ]}
    >
      <View style={styles.line}>
        <View style={styles.lamp}>
          {lit ? (
            <Icon name={replying ? 'mic' : 'volume-high'} colour="onAccent" size={14} />
          ) : (
            <Disc size={10} fill={channel.colour} />
          )}
        </View>
        <Text variant="smallStrong" {...words} style={styles.name}>
          {stacked ? channel.order : channelTitle(channel)}
        </Text>
      </View>
      {stacked && (
        <Text variant="tiny" centred {...words}>
          {channel.name}
        </Text>
      )}
    </TalkKey>
  );
}

export function MonitorChips() {
  const { colours } = useTheme();
  const { channels } = useHub();
  const sides = sideChannels(useStore(useStation().radio.state));
  return (
    <View style={[styles.chips, { gap: sides.length > 2 ? space.xs : space.sm }]}>
      {sides.map(({ channel }) => (
        <MonitorChip key={channel.id} channel={channel} among={sides.length} />
      ))}
      {channels.length > 1 && (
        <Tap
          aria-label="Monitor channels"
          onPress={() => showLastingSheet(MonitorSheet)}
          style={[styles.chip, styles.line, styles.add, { borderColor: colours.divider }]}
        >
          <Icon name="ear-outline" colour="quiet" size={20} />
          {sides.length < 2 && (
            <Text variant="smallStrong" colour="quiet" maxFontSizeMultiplier={1.3}>
              Monitor
            </Text>
          )}
        </Tap>
      )}
      {sides.length === 0 && <InviteNudge />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row' },
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: target.usual,
    minHeight: target.usual,
    paddingLeft: space.sm + space.xs,
    paddingRight: space.md - 2,
    borderRadius: radius.field,
  },
  // A long name must not squeeze its neighbour's out.
  paired: { maxWidth: '39%' },
  stacked: { flex: 1, paddingLeft: space.xs + 2, paddingRight: space.xs + 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  lamp: { width: 14, alignItems: 'center' },
  name: { flexShrink: 1 },
  add: { flexShrink: 0, paddingRight: space.sm + space.xs, borderWidth: 2, borderStyle: 'dashed' },
});
