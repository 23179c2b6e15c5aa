import type { Conversation } from '@goodcheck/client/messages/conversations';
import { countCharacters } from '@goodcheck/contracts/fields';
import type { Member } from '@goodcheck/contracts/members';
import { MAX_MESSAGE_CHARACTERS } from '@goodcheck/contracts/messages';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton, InlineError, radius, space, Text, useTheme } from '../../../design-system';
import type { PickedPhoto } from '../../../platform/photos/port';
import { useAction } from '../../../shell/use-action';
import { PhotoSheet } from '../../photos/PhotoSheet';
import { Attachment } from './Attachment';
import { MentionPicker } from './MentionPicker';
import { MessageInput } from './MessageInput';
import { useDraft } from './use-draft';

const COUNT_FROM = MAX_MESSAGE_CHARACTERS - 200;
/** A longer name would wrap the placeholder onto a second line. */
const NAMED_UP_TO = 12;

export function Composer({
  conversation,
  onSent,
}: {
  conversation: Conversation;
  onSent: () => void;
}) {
  const { colours, crowded } = useTheme();
  const { title } = conversation;
  const draft = useDraft(conversation);
  const input = useRef<TextInput>(null);
  const [photo, setPhoto] = useState<PickedPhoto>();
  const [choosing, setChoosing] = useState(false);
  const [focused, setFocused] = useState(false);
  const length = countCharacters(draft.text.trim());
  const ready = (length > 0 || photo !== undefined) && !draft.problem;

  const send = useAction(async () => {
    await draft.send(photo);
    setPhoto(undefined);
    onSent();
  });

  function mention(person: Member) {
    draft.mention(person);
    input.current?.focus();
  }

  function enter() {
    const [suggested] = draft.suggestions;
    if (suggested) mention(suggested);
    else if (ready) send.run();
  }

  return (
    <>
      {photo && <Attachment uri={photo.uri} onRemove={() => setPhoto(undefined)} />}
      <MentionPicker people={draft.suggestions} onPick={mention} />
      <InlineError message={draft.problem ?? send.error} />
      {length >= COUNT_FROM && (
        <Text variant="tiny" colour={draft.problem ? 'danger' : 'quiet'} style={styles.count}>
          {`${length} / ${MAX_MESSAGE_CHARACTERS}`}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          { backgroundColor: colours.card, borderColor: colours[focused ? 'quiet' : 'card'] },
        ]}
      >
        <IconButton icon="camera-outline" label="Add photo" onPress={() => setChoosing(true)} />
        <MessageInput
          ref={input}
          placeholder={crowded || title.length > NAMED_UP_TO ? 'Message' : `Message ${title}`}
          value={draft.text}
          onChangeText={draft.setText}
          onSelectionChange={({ nativeEvent }) => draft.setCaret(nativeEvent.selection.end)}
          onEnter={enter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        <IconButton
          look="primary"
          icon="send"
          label="Send"
          disabled={!ready}
          onPress={() => send.run()}
        />
      </View>
      {choosing && (
        <PhotoSheet title="Add a photo" onPicked={setPhoto} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  count: { paddingHorizontal: space.md, textAlign: 'right' },
});
