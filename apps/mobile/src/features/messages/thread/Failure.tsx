import type { Unsent } from '@goodcheck/client/messages/queue';
import { StyleSheet, View } from 'react-native';
import { Button, space, target, Text } from '../../../design-system';
import { useStation } from '../../../shell/context';

/** Why a message was not sent, and what can be done about it. */
export function Failure({ message }: { message: Unsent }) {
  const { outbox } = useStation().messages;
  return (
    <>
      <Text role="alert" variant="small" colour="danger" style={styles.reason}>
        {message.failure}
      </Text>
      <View style={styles.buttons}>
        <Button
          look="plain"
          icon="trash-outline"
          label="Remove"
          onPress={() => outbox.remove(message.clientId)}
          style={styles.button}
        />
        <Button
          look="plain"
          icon="refresh"
          label="Retry"
          onPress={() => outbox.retry(message)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingVertical: space.xs, textAlign: 'right' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { minHeight: target.usual },
});
