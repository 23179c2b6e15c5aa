import { conversationOf } from '@goodcheck/client/messages/conversations';
import type { Message } from '@goodcheck/contracts/messages';
import { findMatches, type Query } from '@goodcheck/rules/search';
import { threadIdOf } from '@goodcheck/rules/threads';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card, space, Text, useTheme } from '../../../design-system';
import { useHub, useStation } from '../../../shell/context';
import { ConversationRow } from '../ConversationRow';
import { MarkedText } from '../MarkedText';
import { useNames } from '../use-names';
import { oneLine } from '../words';

/** Characters shown before the first match, so that it is never cut off. */
const LEAD_IN = 28;

export function SearchHit({ message, query }: { message: Message; query: Query }) {
  const { colours, crowded } = useTheme();
  const { leadOf } = useNames();
  const all = useStore(useStation().messages.history);
  const conversation = conversationOf(useHub(), all, threadIdOf(message, all.userId));
  if (!conversation) return null;

  const text = oneLine(message);
  const matches = findMatches(text, query);
  const cut = Array.from(text.slice(0, matches[0]?.start ?? 0))
    .slice(0, -LEAD_IN)
    .join('').length;
  const draw = (part: string) => (
    <Text variant="smallStrong" colour="onAccent" style={{ backgroundColor: colours.action }}>
      {part}
    </Text>
  );
  const marks = matches.map(({ start, end }) => ({ start: start - cut, end: end - cut, draw }));
  return (
    <Card rows style={styles.card}>
      <ConversationRow
        conversation={conversation}
        at={Date.parse(message.sentAt)}
        seq={message.seq}
      >
        <Text variant="small" numberOfLines={crowded ? 7 : 3} style={styles.text}>
          <Text variant="small" colour="quiet">
            {leadOf(message) + (cut > 0 ? '…' : '')}
          </Text>
          <MarkedText text={text.slice(cut)} marks={marks} />
        </Text>
      </ConversationRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.xs },
  text: { flex: 1 },
});
