import type { Session } from '@goodcheck/contracts/accounts';
import type { Hub } from '@goodcheck/contracts/hubs';
import { Button, InlineError, Section, space } from '@goodcheck/mobile/design-system';
import { useClient, usePlatform } from '@goodcheck/mobile/shell/context';
import { useAction } from '@goodcheck/mobile/shell/use-action';
import { Linking, StyleSheet, View } from 'react-native';
import { LOGIN_PATH, loginRoles } from '../logins';

export function TestLogins() {
  const client = useClient();
  const { serverUrl } = usePlatform();

  const login = useAction(async (role: string) => {
    const response = await fetch(`${serverUrl}${LOGIN_PATH}/${encodeURIComponent(role)}`, {
      method: 'POST',
    });
    const { hub, ...session } = (await response.json()) as Session & { hub?: Hub };
    await client.signIn(session);
    if (!hub) return;
    const liveHub = client.state.getState().station?.liveHub;
    liveHub?.remember(hub);
    liveHub?.open(hub.id);
  });

  return (
    <Section
      title="Test logins"
      note="Each tab is its own person. With two tabs on one computer, wear headphones."
    >
      <View style={styles.buttons}>
        {loginRoles.map((role) => (
          <Button
            key={role}
            look="plain"
            label={role}
            style={styles.button}
            onPress={() => login.run(role)}
          />
        ))}
        <Button
          look="plain"
          icon="mail-outline"
          label="Mailbox"
          style={styles.button}
          onPress={() => void Linking.openURL(`${serverUrl}/dev/mail`)}
        />
      </View>
      <InlineError message={login.error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
