import { revokeInvite, type Invite } from '@goodcheck/contracts/invites';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Section, space } from '../../design-system';
import { useStation } from '../../shell/context';
import { RemoveButton } from '../../shell/RemoveButton';
import { expiry, spacedCode, usage } from './invite-words';

interface Props {
  invites: Invite[];
  shown: Invite;
  onShow: (id: string) => void;
}

export function OpenInvites({ invites, shown, onShow }: Props) {
  const { liveHub } = useStation();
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
            <RemoveButton
              icon="trash-outline"
              verb="Revoke"
              what={spacedCode(invite)}
              consequence="Its code, link and QR stop working. Those who have joined stay."
              remove={async () => {
                await liveHub.change(revokeInvite, {
                  params: { id: invite.hubId, inviteId: invite.id },
                });
              }}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  row: { flex: 1 },
});
