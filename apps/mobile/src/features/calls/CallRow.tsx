import { isMissedBy, peerOf } from '@goodcheck/client/calls/call-state';
import type { Call } from '@goodcheck/contracts/calls';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { clockTime } from '../../shell/words';
import { PersonLine } from '../people/PersonLine';
import { CallButton } from './CallButton';
import { resultOf } from './words';

export function CallRow({ call }: { call: Call }) {
  const { userId } = useStation();
  const elsewhere = call.hubName !== useHub().name && call.hubName;
  const peer = peerOf(call, userId);
  const outgoing = call.callerId === userId;
  const colour = isMissedBy(call, userId) ? 'danger' : 'quiet';
  const facts = [resultOf(call, userId), clockTime(Date.parse(call.startedAt)), elsewhere];
  return (
    <PersonLine person={peer} buttons={<CallButton peer={peer} kind={call.kind} />}>
      <View style={styles.facts}>
        <View role="img" aria-label={outgoing ? 'Outgoing' : 'Incoming'} style={styles.arrow}>
          <Icon name={outgoing ? 'arrow-up' : 'arrow-down'} colour={colour} size={16} />
        </View>
        <Text variant="small" colour={colour} style={styles.words}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </PersonLine>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  arrow: { transform: [{ rotate: '45deg' }] },
  words: { flex: 1 },
});
