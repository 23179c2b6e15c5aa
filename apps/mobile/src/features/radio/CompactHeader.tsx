import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space, Text } from '../../design-system';
import { useStation } from '../../shell/context';
import { NetworkBadge } from '../network/NetworkBadge';
import { TallyLamp } from '../tally/TallyLamp';
import { channelTitle, useRadioStatus } from './status';

/** The hub's header and the status card in two lines, for a small screen. */
export function CompactHeader() {
  const { channel, transmission } = useStore(useStation().radio.state);
  const { headline, detail, accent, talker } = useRadioStatus();
  // The talk button shows that the user is on air, which leaves this line for whom they reach.
  const line = transmission ? [detail ?? headline] : [headline, talker && detail];
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {channel ? channelTitle(channel) : 'No channel'}
        </Text>
        <View role="status" aria-label="Radio" aria-live="polite">
          <Text variant="smallStrong" colour={accent ?? 'quiet'} numberOfLines={1}>
            {line.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <TallyLamp />
      <NetworkBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, paddingLeft: space.xs },
});
