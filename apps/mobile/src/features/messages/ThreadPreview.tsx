import { withNearbyUnread } from '@goodcheck/client/local/messages/nearby';
import type { Conversation } from '@goodcheck/client/messages/conversations';
import { isIn } from '@goodcheck/client/messages/drafts';
import { unreadOf, type Thread } from '@goodcheck/client/messages/history';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CountBadge, Icon, Text, type Colour } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { ConversationRow } from './ConversationRow';
import { useNames } from './use-names';
import { oneLine } from './words';

/** A thread in the list: its last line, and what in it wants attention. */
export function ThreadPreview({
  conversation,
  thread,
}: {
  conversation: Conversation;
  thread: Thread;
}) {
  const { messages, userId } = useStation();
  const { leadOf } = useNames();
  const here = isIn({ hubId: useHub().id, threadId: conversation.threadId });
  const draft = useStore(messages.drafts.state, ({ drafts }) => drafts.find(here));
  const unsent = useStore(messages.outbox.state).queue.filter(here);
  const failed = unsent.find(({ failure }) => failure);
  const nearby = useStore(messages.nearby).messages.filter(here);
  const heard = nearby.at(-1);
  const queued = unsent.findLast(({ queuedAt }) => !heard || queuedAt > Date.parse(heard.sentAt));
  const last = heard ?? thread.messages.at(-1);
  const { count, mentioned } = withNearbyUnread(unreadOf(thread, userId), nearby, userId);
  const ink = count > 0 ? 'text' : 'quiet';

  const line = (lead: string, message: { text: string | null }, colour: Colour = ink) => (
    <>
      <Text variant="small" colour={colour}>
        {lead}
      </Text>
      {oneLine(message)}
    </>
  );
  function lastLine() {
    if (failed) return line('Not sent: ', failed, 'danger');
    if (draft && count === 0) return line('Draft: ', draft, 'action');
    if (queued?.nearby) return line('Delivered nearby: ', queued, 'info');
    if (queued) return line('Queued: ', queued, 'warning');
    return last ? line(leadOf(last), last) : 'No messages yet';
  }

  return (
    <ConversationRow
      conversation={conversation}
      at={queued?.queuedAt ?? (last && Date.parse(last.sentAt))}
    >
      <Text variant="small" colour={ink} numberOfLines={1} style={styles.text}>
        {lastLine()}
      </Text>
      {count > 0 && (
        <View
          role="img"
          aria-label={`${count} unread${mentioned ? ', mentions you' : ''}`}
          style={styles.marks}
        >
          {mentioned && <Icon name="at" colour="action" size={20} />}
          <CountBadge count={count} />
        </View>
      )}
    </ConversationRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  marks: { flexDirection: 'row', alignItems: 'center' },
});
