import type { Conversation } from '@goodcheck/client/messages/conversations';
import { MINUTE } from '@goodcheck/rules/clock';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, space, Tap, Text, useTheme } from '../../design-system';
import { useNow } from '../../shell/use-now';
import { timeOrDay } from '../../shell/words';
import { ChannelNumber } from '../hubs/ChannelNumber';
import { Avatar } from '../people/Avatar';

interface Props {
  conversation: Conversation;
  /** The time of the message that the row shows. */
  at?: number;
  /** Opens the thread at this message. */
  seq?: number;
}

/** A way into a thread. Its children make the second line. */
export function ConversationRow({ conversation, at, seq, children }: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const { threadId, title, channel, peer } = conversation;
  const { crowded } = useTheme();
  const time = at !== undefined && (
    <Text variant="small" colour="quiet" style={!crowded && styles.time}>
      {timeOrDay(at, now)}
    </Text>
  );
  return (
    <Tap onPress={() => navigation.navigate('Thread', { threadId, seq })} style={styles.row}>
      {channel ? (
        <ChannelNumber {...channel} />
      ) : (
        <Avatar person={peer ?? { displayName: title }} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {channel?.restricted && <Icon name="lock-closed" colour="quiet" size={14} />}
          {!crowded && time}
        </View>
        <View style={styles.line}>{children}</View>
        {crowded && time}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: space.lg },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.xs },
});
