import { getMe, updateMe } from '@goodcheck/contracts/accounts';
import { useState } from 'react';
import { ActionButton, Card, Confined, IconButton, Row, Sheet } from '../../design-system';
import { useStation } from '../../shell/context';
import { useCheckedForm } from '../../shell/use-checked-form';
import { useMe } from '../../shell/use-endpoint';
import { ProfilePicture } from '../photos/ProfilePicture';
import { NameField } from '../sign-in/NameField';

function RenameSheet({ onClose }: { onClose: () => void }) {
  const { api, queries } = useStation();
  const { displayName } = useMe();
  const { form, submit } = useCheckedForm(updateMe.body, { displayName }, async (body) => {
    queries.client.setQueryData(queries.of(getMe).queryKey, await api.call(updateMe, { body }));
    onClose();
  });
  return (
    <Sheet title="Change name" onClose={onClose}>
      <NameField control={form.control} onDone={submit.run} />
      <ActionButton label="Save" action={submit} />
    </Sheet>
  );
}

export function ProfileCard() {
  const me = useMe();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card rows>
      <Confined>
        <Row
          leading={<ProfilePicture />}
          title={me.displayName}
          detail={me.email ?? 'Shared device'}
          trailing={
            !me.shared && (
              <IconButton
                look="raised"
                icon="pencil"
                label="Change name"
                onPress={() => setRenaming(true)}
              />
            )
          }
        />
      </Confined>
      {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
    </Card>
  );
}
