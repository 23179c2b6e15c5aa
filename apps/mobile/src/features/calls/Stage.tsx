import { isSteady, type CurrentCall, type Phase } from '@goodcheck/client/calls/call-state';
import { SECOND } from '@goodcheck/rules/clock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  fixed,
  radius,
  space,
  Text,
  useAnnouncement,
  useTheme,
  type Accent,
} from '../../design-system';
import { useStation } from '../../shell/context';
import { useNow } from '../../shell/use-now';
import { Avatar } from '../people/Avatar';
import { Picture } from './Picture';
import { wordsFor } from './words';

const accents: Partial<Record<Phase, Accent>> = {
  incoming: 'good',
  waiting: 'action',
  connected: 'good',
  noCamera: 'warning',
  reconnecting: 'warning',
};

interface Props {
  call: CurrentCall;
}

const accentOf = ({ phase, outcome }: CurrentCall) =>
  outcome && outcome !== 'ended' ? 'warning' : accents[phase];

function Caption({ call, large, nameLines }: Props & { large?: boolean; nameLines: number }) {
  const { status, advice } = wordsFor(call, useNow(SECOND / 2));
  useAnnouncement(`${call.peer.displayName}: ${isSteady(call) ? 'Connected' : status}`);
  return (
    <View tabIndex={advice ? 0 : undefined} style={styles.caption}>
      <Text
        role="heading"
        variant={large ? 'display' : 'heading'}
        centred
        numberOfLines={nameLines}
      >
        {call.peer.displayName}
      </Text>
      <Text
        role={isSteady(call) ? 'timer' : 'status'}
        variant={large ? 'lead' : 'strong'}
        colour={accentOf(call) ?? 'quiet'}
        centred
        style={styles.status}
      >
        {status}
      </Text>
      {advice ? (
        <Text variant={large ? 'body' : 'small'} colour="quiet" centred>
          {advice}
        </Text>
      ) : null}
    </View>
  );
}

function Portrait({ call }: Props) {
  const { colours, compact } = useTheme();
  const ring = [styles.ring, { padding: compact ? space.xs + 2 : space.md }];
  return (
    <ScrollView contentContainerStyle={[styles.portrait, { gap: compact ? space.sm : space.lg }]}>
      <View style={[ring, { borderColor: colours.raised }]}>
        <View style={[ring, { borderColor: colours[accentOf(call) ?? 'divider'] }]}>
          <Avatar
            person={call.peer}
            size={compact ? 72 : 128}
            accent={call.phase === 'incoming' ? 'good' : undefined}
          />
        </View>
      </View>
      <Caption call={call} large={!compact} nameLines={4} />
    </ScrollView>
  );
}

/** Who the call is with and how it stands, with both pictures when there are any. */
export function Stage({ call }: Props) {
  const { colours, compact } = useTheme();
  const { ownPicture, peerPicture, facing } = useStore(useStation().calls.media);
  return (
    <>
      <View style={[styles.stage, { backgroundColor: peerPicture ? fixed.black : colours.card }]}>
        {peerPicture ? (
          <Picture stream={peerPicture} label={`${call.peer.displayName}’s camera`} />
        ) : (
          <Portrait call={call} />
        )}
        {ownPicture && (
          <View style={[styles.inset, { width: compact ? 60 : 96, borderColor: colours.divider }]}>
            <Picture inset stream={ownPicture} label="Your camera" mirrored={facing === 'user'} />
          </View>
        )}
      </View>
      {peerPicture && <Caption call={call} nameLines={compact ? 1 : 2} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  portrait: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  ring: { borderWidth: 2, borderRadius: radius.capsule },
  caption: { alignSelf: 'stretch', gap: space.xs, paddingTop: space.sm },
  status: { fontVariant: ['tabular-nums'] },
  inset: {
    position: 'absolute',
    top: space.sm + space.xs,
    right: space.sm + space.xs,
    aspectRatio: 3 / 4,
    borderWidth: 1,
    borderRadius: radius.card - space.sm - space.xs,
    backgroundColor: fixed.black,
    overflow: 'hidden',
  },
});
