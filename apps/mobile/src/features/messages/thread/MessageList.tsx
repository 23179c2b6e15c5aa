import type { Conversation } from '@goodcheck/client/messages/conversations';
import type { Row } from '@goodcheck/client/messages/rows';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  CountBadge,
  EmptyState,
  IconButton,
  Loading,
  space,
  useTheme,
} from '../../../design-system';
import { useStation } from '../../../shell/context';
import { MessageDialog, type Opened } from './MessageDialog';
import { MessageRow } from './MessageRow';
import { ThreadEnd } from './ThreadEnd';
import { useThread } from './use-thread';

/** Within this share of the screen from the bottom, the list follows new messages. */
const FOLLOWING = 0.25;

/** The list opens at the top of its last item, so that item is a hairline and not a long message. */
const FOOT = 'foot';
type Item = Row | typeof FOOT;

function typeOf(item: Item) {
  if (item === FOOT) return FOOT;
  return item.imageSize ? 'photo' : 'text';
}

const isAway = ({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + FOLLOWING);

export interface MessageListHandle {
  showNewest: () => void;
}

interface Props {
  conversation: Conversation;
  /** The message to open at, and to point out. */
  seq?: number;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ conversation, seq, ref }: Props) {
  const { colours } = useTheme();
  const { history, inbox } = useStation().messages;
  const listed = useStore(history, (all) => all.listed);
  const { threadId, title, channel, closed } = conversation;
  const [away, setAway] = useState(false);
  const { rows, error, hasOlder, hasNewer, loadOlder, loadNewer, ...thread } = useThread(
    threadId,
    seq,
    away,
  );
  const items = useMemo((): Item[] => [...rows, FOOT], [rows]);
  const list = useRef<FlashListRef<Item>>(null);
  const [opened, setOpened] = useState<Opened>();

  function showNewest() {
    setAway(false);
    if (hasNewer) thread.reopenAtNewest();
    else list.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  if (thread.opening) return <Loading label="Loading messages…" />;
  if (rows.length === 0 && !listed) {
    return (
      <EmptyState
        scroll
        icon="cloud-offline-outline"
        colour="warning"
        title="Can’t load messages"
        text="You can still write. What you send goes as soon as it can."
      >
        <Button label="Try again" onPress={inbox.catchUp} />
      </EmptyState>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        scroll
        icon="chatbubbles-outline"
        title="No messages yet"
        text={
          channel
            ? 'For what is better read than said: an address, a photo, a list.'
            : `Only you and ${title} can read this thread.`
        }
      />
    );
  }

  const isSought = (row: Row) => row.status === 'sent' && row.message.seq === seq;
  const first = rows.findIndex((row) => (seq ? isSought(row) : row.startsUnread));
  const openedRow = rows.find(({ key }) => key === opened?.key);
  return (
    <View style={styles.fill}>
      <FlashList
        key={thread.at}
        ref={list}
        role="group"
        aria-label={`Messages in ${title}`}
        data={items}
        keyExtractor={(item) => (item === FOOT ? FOOT : item.key)}
        getItemType={typeOf}
        renderItem={({ item }) =>
          item === FOOT ? (
            <View style={styles.foot} />
          ) : (
            <MessageRow row={item} sought={isSought(item)} onOpen={setOpened} />
          )
        }
        initialScrollIndex={thread.at && first >= 0 ? first : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOWING,
          animateAutoScrollToBottom: false,
        }}
        ListHeaderComponent={<ThreadEnd more={hasOlder} error={error} onLoad={loadOlder} />}
        ListFooterComponent={hasNewer ? <ThreadEnd more error={error} onLoad={loadNewer} /> : null}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onScroll={({ nativeEvent }) => setAway(isAway(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {(away || hasNewer) && (
        <View style={styles.corner}>
          <IconButton
            look="raised"
            icon="arrow-down"
            label="Jump to newest"
            onPress={showNewest}
            style={[styles.jump, { borderColor: colours.divider }]}
          />
          <CountBadge count={thread.unread} style={styles.count} />
        </View>
      )}
      {opened && openedRow && (
        <MessageDialog
          row={openedRow}
          part={opened.part}
          closed={Boolean(closed)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingTop: space.xs },
  foot: { height: 1 },
  corner: { position: 'absolute', right: space.xs, bottom: space.sm },
  jump: { borderWidth: 1 },
  count: { position: 'absolute', top: -space.sm, right: -space.xs, pointerEvents: 'none' },
});
