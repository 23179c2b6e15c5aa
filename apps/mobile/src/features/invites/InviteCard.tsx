import type { Invite } from '@goodcheck/contracts/invites';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card, fixed, radius, space, Text, useTheme } from '../../design-system';
import { spacedCode } from './invite-words';

export function InviteCard({ invite }: { invite: Invite }) {
  const { compact } = useTheme();
  return (
    <Card style={styles.centred}>
      <View role="img" aria-label="Invite QR code" style={styles.paper}>
        <QRCode
          value={invite.url}
          size={compact ? 128 : 184}
          color={fixed.black}
          backgroundColor={fixed.white}
        />
      </View>
      <View style={styles.words}>
        <Text variant="label" colour="quiet" centred>
          Or type this code
        </Text>
        <Text selectable variant="display" centred style={styles.code}>
          {spacedCode(invite)}
        </Text>
        <Text selectable variant="small" colour="quiet" centred>
          {invite.url}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  paper: { padding: space.md, borderRadius: radius.field, backgroundColor: fixed.white },
  words: { alignSelf: 'stretch' },
  code: { letterSpacing: 3 },
});
