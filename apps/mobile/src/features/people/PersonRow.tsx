import type { Member } from '@goodcheck/contracts/members';
import type { Presence } from '@goodcheck/contracts/presence';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { ago } from '../../shell/words';
import { CallButton } from '../calls/CallButton';
import { roleNames } from '../hubs/words';
import { PersonLine, RowButton } from './PersonLine';

const dots = { online: 'good', busy: 'warning', offline: 'divider' } as const;

function Status({ presence, now }: { presence: Presence; now: number }) {
  const { channels } = useHub();
  const { compact } = useTheme();
  const own = presence.userId === useStation().userId;
  const { state, lastSeen, inCall, channelId } = presence;
  if (state === 'offline' && own) return 'Offline';
  if (state === 'offline')
    return lastSeen ? `Last seen ${ago(now - Date.parse(lastSeen))}` : 'Not seen yet';
  if (inCall) return 'Busy · in a call';
  // Nothing tells a radio that is off from one on a channel that the reader cannot open.
  const channel = channels.find(({ id }) => id === channelId);
  const word = state === 'busy' ? 'Busy' : 'Online';
  if (!channel) return word;
  const place = `${channel.order}\u00A0${channel.name}`;
  return compact && state === 'online' ? place : `${word} · ${place}`;
}

interface Props {
  member: Member;
  presence: Presence | undefined;
  now: number;
}

export function PersonRow({ member, presence, now }: Props) {
  const navigation = useNavigation();
  const { crowded } = useTheme();
  const own = member.userId === useStation().userId;
  const tags = [
    own && 'You',
    member.role !== 'member' && roleNames[member.role],
    member.shared && 'Shared',
  ];
  const buttons = !own && (
    <View style={styles.buttons}>
      <RowButton
        icon="chatbubble-outline"
        label={`Message ${member.displayName}`}
        onPress={() => navigation.navigate('Thread', { threadId: member.userId })}
      />
      <CallButton peer={member} kind="voice" />
      <CallButton peer={member} kind="video" />
    </View>
  );
  return (
    <PersonLine
      person={member}
      tag={tags.filter(Boolean).join(' · ')}
      dot={presence && dots[presence.state]}
      buttons={!crowded && buttons}
    >
      {presence && (
        <Text variant="small" colour="quiet" numberOfLines={2}>
          <Status presence={presence} now={now} />
        </Text>
      )}
      {crowded && buttons}
    </PersonLine>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
