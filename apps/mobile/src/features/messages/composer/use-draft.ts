import type { Conversation } from '@goodcheck/client/messages/conversations';
import { isIn } from '@goodcheck/client/messages/drafts';
import { findMentions, suggestMentions } from '@goodcheck/client/messages/mentions';
import type { Photo } from '@goodcheck/client/messages/photos';
import type { Member } from '@goodcheck/contracts/members';
import { messageText } from '@goodcheck/contracts/messages';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../../shell/context';

const AT_END = Infinity;

/** What is being written in a thread. It is kept on the device until it is sent. */
export function useDraft({ threadId, channel, readers }: Conversation) {
  const { messages, userId } = useStation();
  const place = { hubId: useHub().id, threadId };
  const draft = useStore(messages.drafts.state, ({ drafts }) => drafts.find(isIn(place)));
  const { text = '', pickedIds = [] } = draft ?? {};
  const [caret, setCaret] = useState(AT_END);
  const others = readers.filter((reader) => reader.userId !== userId);
  const suggested = suggestMentions(text.slice(0, caret), others);
  const write = (next: string, picked = pickedIds) =>
    messages.drafts.keep({ ...place, text: next, pickedIds: picked });

  return {
    text,
    problem: messageText.safeParse(text).error?.issues[0]?.message,
    suggestions: suggested.people,
    setText: (next: string) => write(next),
    setCaret,
    mention: (person: Member) =>
      write(`${text.slice(0, suggested.start)}@${person.displayName} ${text.slice(caret)}`, [
        ...pickedIds,
        person.userId,
      ]),
    async send(photo?: Photo) {
      const picked = others.filter((other) => pickedIds.includes(other.userId));
      const mentions = findMentions(text, [...picked, ...others]).map((found) => found.userId);
      // Cleared first, so that what is typed while the message is being saved stays.
      write('', []);
      setCaret(AT_END);
      try {
        await messages.outbox.send({
          ...place,
          direct: !channel,
          text: text.trim(),
          mentions: [...new Set(mentions)],
          photo,
        });
      } catch (error) {
        write(text);
        throw error;
      }
    },
  };
}
