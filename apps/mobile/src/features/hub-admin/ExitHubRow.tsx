import { deleteHub } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import { useState } from 'react';
import { Confirm, Row } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';

const leaving = {
  verb: 'Leave',
  icon: 'exit-outline',
  text: 'You stop hearing its channels, and need an invite to come back.',
} as const;

const deleting = {
  verb: 'Delete',
  icon: 'trash-outline',
  text: 'Its channels, messages and photos are deleted for everyone, for good. To step away instead, make another member the owner.',
} as const;

/** The way out of the live hub: a member leaves it, and its owner deletes it. */
export function ExitHubRow() {
  const { id, name, role } = useHub();
  const { liveHub, userId } = useStation();
  const [asking, setAsking] = useState(false);
  const { verb, icon, text } = role === 'owner' ? deleting : leaving;
  const exit = useAction(() =>
    role === 'owner'
      ? liveHub.change(deleteHub, { params: { id } })
      : liveHub.change(removeMember, { params: { id, userId } }),
  );
  return (
    <>
      <Row icon={icon} colour="danger" title={`${verb} hub`} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`${verb} ${name}?`}
          text={text}
          confirmLabel={verb}
          action={exit}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
