import { revokeInvite, type Invite } from '@goodcheck/contracts/invites';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Confirm, IconButton, Row, Section, space } from '../../design-system';
import { useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { expiry, spacedCode, usage } from './invite-words';

function ConfirmRevoke({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { liveHub } = useStation();
  const revoke = useAction(() =>
    liveHub
      .change(revokeInvite, { params: { id: invite.hubId, inviteId: invite.id } })
      .then(onClose),
  );
  return (
    <Confirm
      title={`Revoke ${spacedCode(invite)}?`}
      text="Its code, link and QR stop working. Those who have joined stay."
      confirmLabel="Revoke invite"
      action={revoke}
      onClose={onClose}
    />
  );
}

interface Props {
  invites: Invite[];
  shown: Invite;
  onShow: (id: string) => void;
}

export function OpenInvites({ invites, shown, onShow }: Props) {
  const [revoking, setRevoking] = useState<Invite>();
  return (
    <Section
      title={`Open invites · ${invites.length}`}
      note="Someone who was removed needs a new invite."
    >
      <Card rows>
        {invites.map((invite) => (
          <View key={invite.id} style={styles.line}>
            <View style={styles.row}>
              <Row
                title={spacedCode(invite)}
                detail={`${expiry(invite)} · ${usage(invite)}`}
                colour={invite === shown ? 'action' : 'text'}
                trailing={false}
                onPress={() => onShow(invite.id)}
              />
            </View>
            <IconButton
              look="raised"
              icon="trash-outline"
              label={`Revoke ${spacedCode(invite)}`}
              onPress={() => setRevoking(invite)}
            />
          </View>
        ))}
      </Card>
      {revoking && <ConfirmRevoke invite={revoking} onClose={() => setRevoking(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  row: { flex: 1 },
});
