import { conversationOf, type Conversation } from '@goodcheck/client/messages/conversations';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { Banner, EmptyState, IconButton, Loading, useTheme } from '../../../design-system';
import type { RouteProps } from '../../../navigation/routes';
import { useHub, useStation } from '../../../shell/context';
import { Page } from '../../../shell/Page';
import { counted } from '../../../shell/words';
import { TalkBar } from '../../radio/TalkBar';
import { Composer } from '../composer/Composer';
import { MessageList, type MessageListHandle } from './MessageList';

const subtitleOf = ({ channel, readers }: Conversation) =>
  channel ? `Channel ${channel.order} · ${counted(readers.length, 'member')}` : 'Direct message';

export function ThreadScreen({ route, navigation }: RouteProps<'Thread'>) {
  const { threadId } = route.params;
  // In an address it is text, and may be anything.
  const seq = Number(route.params.seq) || undefined;
  const { wide } = useTheme();
  const { history, inbox } = useStation().messages;
  const all = useStore(history);
  const { error } = useStore(inbox.state);
  const conversation = conversationOf(useHub(), all, threadId);
  const list = useRef<MessageListHandle>(null);
  const loading = !all.listed && !error && <Loading label="Loading messages…" />;

  if (!conversation) {
    return (
      <Page title="Messages">
        {loading || (
          <EmptyState
            icon="lock-closed-outline"
            colour="quiet"
            title="This thread is closed to you"
            text="It was deleted or restricted. Ask an admin if you need it."
          />
        )}
      </Page>
    );
  }
  return (
    <Page
      title={conversation.title}
      subtitle={subtitleOf(conversation)}
      actions={
        <IconButton
          icon="search"
          label="Search messages"
          onPress={() => navigation.navigate('Search')}
        />
      }
      scroll={false}
      hasTalkBar
      footer={
        conversation.closed ? (
          <Banner tone="info" icon="lock-closed" text={conversation.closed} />
        ) : (
          <Composer
            key={threadId}
            conversation={conversation}
            onSent={() => list.current?.showNewest()}
          />
        )
      }
    >
      {!wide && <TalkBar />}
      {loading || (
        <MessageList
          key={`${threadId} ${String(seq)}`}
          ref={list}
          conversation={conversation}
          seq={seq}
        />
      )}
    </Page>
  );
}
