import { reactionsByEmoji, type Row as ThreadRow } from '@goodcheck/client/messages/rows';
import type { Message } from '@goodcheck/contracts/messages';
import { setStringAsync } from 'expo-clipboard';
import { Card, Disc, Row, Section, Sheet, Text } from '../../../design-system';
import { useClient, useStation } from '../../../shell/context';
import { clockTime } from '../../../shell/words';
import { PhotoViewer } from '../../photos/PhotoViewer';
import { useNames } from '../use-names';
import { EmojiPicker } from './EmojiPicker';

/** Which row's menu or photo is open. */
export interface Opened {
  key: string;
  part: 'menu' | 'photo';
}

function WhoReacted({ message }: { message: Message }) {
  const { nameOf } = useNames();
  if (message.reactions.length === 0) return null;
  return (
    <Section title="Reactions">
      <Card rows>
        {reactionsByEmoji(message).map(({ emoji, userIds }) => (
          <Row
            key={emoji}
            leading={
              <Disc>
                <Text variant="heading" allowFontScaling={false}>
                  {emoji}
                </Text>
              </Disc>
            }
            title={userIds.map((userId) => nameOf(userId)).join(', ')}
          />
        ))}
      </Card>
    </Section>
  );
}

interface Props extends Pick<Opened, 'part'> {
  row: ThreadRow;
  /** Nobody can post or react in the thread. */
  closed: boolean;
  onClose: () => void;
}

export function MessageDialog({ row, part, closed, onClose }: Props) {
  const { notices } = useClient();
  const { messages, userId } = useStation();
  const { senderOf } = useNames();
  const { text, clientId, at } = row;
  const message = row.status === 'sent' ? row.message : undefined;
  const unseen = 'unsent' in row && !row.unsent.nearby;
  const sender = 'message' in row ? senderOf(row.message) : 'You';
  const title = unseen ? 'Not sent yet' : `${sender}, ${clockTime(at)}`;

  async function copy(words: string) {
    onClose();
    if (await setStringAsync(words)) notices.show({ tone: 'good', text: 'Copied.' });
  }

  if (part === 'photo' && 'message' in row && row.message.imageKey) {
    return (
      <PhotoViewer
        imageKey={row.message.imageKey}
        onDevice={row.status === 'nearby'}
        label={`Photo: ${title}`}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {message && !closed && (
        <EmojiPicker
          chosen={message.reactions
            .filter((each) => each.userId === userId)
            .map(({ emoji }) => emoji)}
          onToggle={(emoji) => {
            onClose();
            void messages.toggleReaction(message, emoji);
          }}
        />
      )}
      {(Boolean(text) || unseen) && (
        <Card rows>
          {text ? (
            <Row
              icon="copy-outline"
              title="Copy text"
              trailing={false}
              onPress={() => void copy(text)}
            />
          ) : null}
          {unseen && (
            <Row
              icon="trash-outline"
              colour="danger"
              title="Don’t send"
              trailing={false}
              onPress={() => messages.outbox.remove(clientId)}
            />
          )}
        </Card>
      )}
      {message && <WhoReacted message={message} />}
    </Sheet>
  );
}
