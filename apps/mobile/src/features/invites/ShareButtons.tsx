import type { Invite } from '@goodcheck/contracts/invites';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Button, InlineError, space, useTheme } from '../../design-system';
import { shareText } from '../../platform/share/share';
import { useClient, useHub } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { spacedCode } from './invite-words';

export function ShareButtons({ invite }: { invite: Invite }) {
  const { notices } = useClient();
  const { compact, wide } = useTheme();
  const text = `Join ${useHub().name} on Goodcheck: ${invite.url}\nOr enter the code ${spacedCode(invite)}.`;

  async function copy(what: string, value: string) {
    const copied = await setStringAsync(value);
    notices.show(
      copied
        ? { tone: 'good', text: `${what} copied.` }
        : { tone: 'warning', text: 'Can’t copy here. Select the text instead.' },
    );
  }
  const share = useAction(() => shareText?.(text) ?? copy('Link', invite.url));
  const copyCode = useAction(() => copy('Code', invite.code));

  return (
    <>
      <InlineError message={share.error ?? copyCode.error} />
      <View style={[styles.buttons, (compact || wide) && styles.side]}>
        <Button
          icon={shareText ? 'share-outline' : 'link'}
          label={shareText ? 'Share link' : 'Copy link'}
          style={styles.button}
          onPress={() => share.run()}
        />
        <Button
          look="plain"
          icon="copy-outline"
          label="Copy code"
          style={styles.button}
          onPress={() => copyCode.run()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  side: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
