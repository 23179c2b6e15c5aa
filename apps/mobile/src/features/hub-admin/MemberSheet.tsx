import { transferHub } from '@goodcheck/contracts/hubs';
import { removeMember, setRole, type Member } from '@goodcheck/contracts/members';
import { useState } from 'react';
import { Card, Confirm, InlineError, Row, Sheet, SwitchRow } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { id, role } = useHub();
  const { change } = useStation().liveHub;
  const { userId, displayName, shared } = member;
  const [clientId] = useState(usePlatform().newId);
  const [asking, setAsking] = useState<'remove' | 'transfer'>();
  const setAdmin = useAction((on: boolean) =>
    change(setRole, { params: { id, userId }, body: { role: on ? 'admin' : 'member' } }),
  );
  const remove = useAction(() => change(removeMember, { params: { id, userId } }).then(onClose));
  const transfer = useAction(() =>
    change(transferHub, { params: { id }, body: { clientId, userId } }).then(onClose),
  );

  if (asking === 'remove') {
    return (
      <Confirm
        title={`Remove ${displayName}?`}
        text="They are taken off the radio at once, and can come back only with a new invite. Their messages stay."
        confirmLabel="Remove"
        action={remove}
        onClose={onClose}
      />
    );
  }
  if (asking === 'transfer') {
    return (
      <Confirm
        title={`Make ${displayName} the owner?`}
        text="You stay as an admin. The hub moves to their plan: your trial or subscription does not go with it."
        confirmLabel="Transfer"
        action={transfer}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Card rows>
        {!shared && (
          <SwitchRow
            icon="shield-checkmark-outline"
            title="Admin"
            detail="Runs the hub, and can open every channel"
            on={member.role === 'admin'}
            onChange={setAdmin.run}
          />
        )}
        {!shared && role === 'owner' && (
          <Row
            icon="key-outline"
            title="Transfer ownership"
            onPress={() => setAsking('transfer')}
          />
        )}
        <Row
          icon="person-remove-outline"
          colour="danger"
          title="Remove from hub"
          onPress={() => setAsking('remove')}
        />
      </Card>
      <InlineError message={setAdmin.error} />
    </Sheet>
  );
}
