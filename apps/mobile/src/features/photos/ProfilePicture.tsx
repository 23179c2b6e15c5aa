import { getMe } from '@goodcheck/contracts/accounts';
import { setAvatar } from '@goodcheck/contracts/media';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, InlineError, Row, space, TapOver, target } from '../../design-system';
import { useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { useMe } from '../../shell/use-endpoint';
import { Avatar } from '../people/Avatar';
import { PhotoSheet } from './PhotoSheet';

/** The user's own picture, which a tap changes. */
export function ProfilePicture() {
  const { api, queries, messages } = useStation();
  const me = useMe();
  const [choosing, setChoosing] = useState(false);

  async function save(imageKey: string | null) {
    const user = await api.call(setAvatar, { body: { imageKey } });
    queries.client.setQueryData(queries.of(getMe).queryKey, user);
    setChoosing(false);
  }
  const remove = useAction(() => save(null));

  const avatar = <Avatar person={me} size={target.main} accent="action" />;
  if (me.shared) return avatar;
  return (
    <>
      <View>
        {avatar}
        <View style={styles.hint}>
          <IconDisc icon="camera" size={24} />
        </View>
        <TapOver label="Change profile picture" onPress={() => setChoosing(true)} />
      </View>
      {choosing && (
        <PhotoSheet
          title="Profile picture"
          onPicked={async ({ jpeg }) => save(await messages.photos.upload(jpeg))}
          onClose={() => setChoosing(false)}
        >
          {me.avatarKey && (
            <Row
              icon="trash-outline"
              colour="danger"
              title="Remove picture"
              onPress={() => remove.run()}
            />
          )}
          <InlineError message={remove.error} />
        </PhotoSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', right: -space.xs, bottom: -space.xs },
});
