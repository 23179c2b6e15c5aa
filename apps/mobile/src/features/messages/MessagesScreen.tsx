import { conversationsOf } from '@goodcheck/client/messages/conversations';
import { threadIn } from '@goodcheck/client/messages/history';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Card, Chip, Icon, IconButton, space, Text, useTheme } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { TabPage } from '../../shell/TabPage';
import { InboxStatus } from './InboxStatus';
import { NewMessageSheet } from './NewMessageSheet';
import { ThreadPreview } from './ThreadPreview';

export function MessagesScreen() {
  const navigation = useNavigation();
  const { compact } = useTheme();
  const hub = useHub();
  const { history, outbox, nearby, drafts, inbox } = useStation().messages;
  const all = useStore(history);
  const { error } = useStore(inbox.state);
  const [choosing, setChoosing] = useState(false);

  const threadsOf = (items: { hubId: string; threadId: string }[]) =>
    items.filter(({ hubId }) => hubId === hub.id).map(({ threadId }) => threadId);
  const waiting = threadsOf([
    ...useStore(nearby).messages,
    ...useStore(outbox.state).queue,
  ]).reverse();
  const drafted = useStore(
    drafts.state,
    useShallow((state) => threadsOf(state.drafts)),
  );
  const search = () => navigation.navigate('Search');

  return (
    <TabPage
      title="Messages"
      actions={
        <IconButton icon="create-outline" label="New message" onPress={() => setChoosing(true)} />
      }
    >
      <Chip onPress={search} style={[styles.search, compact && styles.tight]}>
        <Icon name="search" colour="quiet" size={20} />
        <Text colour="quiet">Search messages</Text>
      </Chip>
      <InboxStatus />
      {(all.listed || error !== null) && (
        <Card rows>
          {conversationsOf(hub, all, [...drafted, ...waiting].reverse()).map((conversation) => (
            <ThreadPreview
              key={conversation.threadId}
              conversation={conversation}
              thread={threadIn(all, conversation.threadId)}
            />
          ))}
        </Card>
      )}
      {choosing && <NewMessageSheet onClose={() => setChoosing(false)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'flex-start', gap: space.sm, paddingHorizontal: space.md },
  tight: { marginVertical: -space.sm },
});
