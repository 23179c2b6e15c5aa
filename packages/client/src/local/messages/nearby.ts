import { message, type Message } from '@goodcheck/contracts/messages';
import { PASS_DAYS } from '@goodcheck/contracts/passes';
import type { PeerEvent } from '@goodcheck/contracts/peers';
import { findMember } from '@goodcheck/rules/access';
import { DAY } from '@goodcheck/rules/clock';
import { threadAccess, threadIdOf } from '@goodcheck/rules/threads';
import { z } from 'zod';
import { createSignal, type Listen } from '../../core/signal';
import { openSavedStore, type Store } from '../../core/store';
import type { LiveHub } from '../../hubs/live-hub';
import { messagesIn, threadIn, unreadOf, type History, type Unread } from '../../messages/history';
import type { Inbox } from '../../messages/inbox';
import { discardPhoto } from '../../messages/photos';
import { keyOf } from '../../messages/rows';
import type { Base } from '../../station/base';
import type { Peer, Peers } from '../peers';
import { fetchPhotos } from './photo-parts';

/** Past this the oldest go. Each still comes from the server once its sender has reached that. */
const MOST_KEPT = 500;

/** It has no `seq` yet, and its `imageKey` names a file on this device, once that is whole. */
const nearbyMessage = message.extend({ threadId: z.string(), read: z.boolean() });
export type NearbyMessage = z.infer<typeof nearbyMessage>;

const savedNearby = z.object({ messages: z.array(nearbyMessage).catch([]) });

/** The messages that came from peers. Each stands in until the server's copy arrives. */
export interface Nearby {
  state: Store<{ messages: NearbyMessage[] }>;
  read: (threadId: string) => void;
  /** As the inbox's, with each message told once, whichever way it came first. */
  onNew: Listen<Message>;
}

export function withNearbyUnread(unread: Unread, nearby: NearbyMessage[], userId: string): Unread {
  const fresh = nearby.filter(({ read }) => !read);
  return {
    count: unread.count + fresh.length,
    mentioned: unread.mentioned || fresh.some(({ mentions }) => mentions.includes(userId)),
  };
}

export async function openNearby(
  base: Base,
  peers: Peers,
  liveHub: LiveHub,
  history: Store<History>,
  inbox: Inbox,
): Promise<Nearby> {
  const { userId } = base;
  const { clock, newId, photoFiles } = base.ports;
  const state = await openSavedStore(base.storage, 'nearby', savedNearby);
  const arrivals = createSignal<Message>();
  const fetchPhoto = fetchPhotos(base, peers);
  /** Those that the server's copies have replaced, by key, and whether each had been read. */
  const replaced = new Map<string, boolean>();
  const held = () => state.getState().messages;

  function amend(isMeant: (each: NearbyMessage) => boolean, change: Partial<NearbyMessage>) {
    const found = held().some(isMeant);
    if (found)
      state.setState({
        messages: held().map((each) => (isMeant(each) ? { ...each, ...change } : each)),
      });
    return found;
  }

  function drop(gone: NearbyMessage[]) {
    if (gone.length > 0)
      state.setState({ messages: held().filter((each) => !gone.includes(each)) });
    for (const { imageKey } of gone) if (imageKey) discardPhoto(photoFiles, imageKey);
  }

  const isStored = ({ threadId, senderId, clientId }: NearbyMessage) =>
    threadIn(history.getState(), threadId).messages.some(
      (each) => each.clientId === clientId && each.senderId === senderId,
    );

  function giveWay() {
    const stored = held().filter(isStored);
    for (const each of stored) replaced.set(keyOf(each), each.read);
    const isStale = ({ senderId, sentAt }: Message) =>
      history.getState().deletedUserIds.includes(senderId) ||
      clock.now() - Date.parse(sentAt) > PASS_DAYS * DAY;
    drop([...stored, ...held().filter(isStale)]);

    for (const threadId of new Set(stored.map((each) => each.threadId))) {
      const thread = threadIn(history.getState(), threadId);
      const readHere = messagesIn(thread, { from: thread.readSeq + 1, to: Infinity }).filter(
        (each) => each.senderId !== userId && replaced.get(keyOf(each)),
      );
      if (readHere.length === unreadOf(thread, userId).count) inbox.read(threadId);
    }
  }

  /** Undefined unless the sender may post there, and this user may read it. */
  function messageOf(peer: Peer, sent: PeerEvent<'message.send'>): NearbyMessage | undefined {
    const { roster } = peers.state.getState();
    const place = {
      channelId: sent.channelId ?? null,
      dmPeerIds: sent.toUserId ? [peer.userId, sent.toUserId] : null,
    };
    const mayPost = (id: string) =>
      roster && threadAccess(roster, id, place, clock.now()) === 'talk';
    if (!roster || !mayPost(peer.userId) || !mayPost(userId)) return undefined;
    // Uneven delays must not put it ahead of what its sender said before.
    const before = held().findLast(({ senderId }) => senderId === peer.userId);
    const sentAt = Math.max(clock.now() - sent.ageMs, before ? Date.parse(before.sentAt) : 0);
    return {
      ...place,
      id: newId(),
      hubId: roster.hubId,
      threadId: threadIdOf(place, userId),
      senderId: peer.userId,
      senderName: findMember(roster, peer.userId)?.displayName ?? '',
      clientId: sent.clientId,
      text: sent.text || null,
      mentions: sent.mentions ?? [],
      imageKey: null,
      imageSize: sent.photo && { width: sent.photo.width, height: sent.photo.height },
      reactions: [],
      status: 'sent',
      sentAt: new Date(sentAt).toISOString(),
      seq: 0,
      revision: 0,
      read: peer.userId === userId,
    };
  }

  function receive({ peer, ...sent }: PeerEvent<'message.send'> & { peer: Peer }) {
    const { clientId, photo } = sent;
    const incoming = messageOf(peer, sent);
    if (!incoming) return;
    const confirm = () => peer.send({ type: 'message.received', clientId });
    if (isStored(incoming)) {
      confirm();
      return;
    }

    const { id, imageKey } = held().find((each) => keyOf(each) === keyOf(incoming)) ?? incoming;
    if (id === incoming.id) {
      state.setState({ messages: [...held(), incoming] });
      drop(held().slice(0, -MOST_KEPT));
      if (!incoming.read) arrivals.emit(incoming);
    }

    async function keepPhoto(jpeg: ArrayBuffer) {
      await photoFiles.write(id, jpeg);
      if (!amend((each) => each.id === id, { imageKey: id })) await photoFiles.remove(id);
      confirm();
    }
    // With no room for the photo, the message shows without it until the server's copy comes.
    const onPhoto = (jpeg: ArrayBuffer) => void keepPhoto(jpeg).catch(() => undefined);
    if (photo && !imageKey) fetchPhoto(peer, clientId, { bytes: photo.bytes, onPhoto });
    else confirm();
  }

  base.onStop(
    history.subscribe(giveWay),
    liveHub.onLoss((isLost) => drop(held().filter(isLost))),
    peers.on('message.send', receive),
    inbox.onNew((stored) => {
      if (!replaced.has(keyOf(stored))) arrivals.emit(stored);
    }),
  );

  return {
    state,
    onNew: arrivals.listen,
    read: (threadId) =>
      void amend(
        (each) =>
          !each.read && each.threadId === threadId && each.hubId === history.getState().hubId,
        { read: true },
      ),
  };
}
