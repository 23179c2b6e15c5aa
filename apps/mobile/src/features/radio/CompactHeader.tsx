import { StyleSheet, View } from 'react-native';
import { space } from '../../design-system';
import { NetworkBadge } from '../network/NetworkBadge';
import { TallyLamp } from '../tally/TallyLamp';
import { useRadioStatus } from './status';
import { StatusLines } from './StatusLines';

export function CompactHeader() {
  return (
    <View style={styles.header}>
      <StatusLines status={useRadioStatus()} />
      <TallyLamp />
      <NetworkBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
