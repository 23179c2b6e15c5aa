import { callNames } from '@goodcheck/client/calls/ringer';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Confined, Icon, Screen, space, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { Cover } from '../../shell/Cover';
import { AlertBanner } from '../alerts/AlertModal';
import { CallKeys, keySetOf } from './CallKeys';
import { Stage } from './Stage';

export function CallScreen() {
  const { call } = useStore(useStation().calls.state);
  const { compact } = useTheme();
  // The header takes the focus whenever the keys change, so that a stray Enter presses none of them.
  const top = useRef<View>(null);
  const keySet = call && keySetOf(call);
  useEffect(() => top.current?.focus(), [keySet]);
  if (!call) return null;

  const header = (
    <View ref={top} tabIndex={0} style={styles.header}>
      <Icon name="lock-closed" colour="quiet" size={14} />
      <Text variant="label" colour="quiet" numberOfLines={1} style={styles.title}>
        {[callNames[call.kind], call.hubName].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
  const footer = (
    <View style={[styles.keys, !compact && styles.roomy]}>
      <CallKeys call={call} />
    </View>
  );
  return (
    <Cover label="Call">
      <Screen scroll={false} header={header} footer={footer}>
        <Confined>
          <AlertBanner />
          <Stage call={call} />
        </Confined>
      </Screen>
    </Cover>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: { flexShrink: 1 },
  keys: { flexDirection: 'row' },
  roomy: { paddingVertical: space.md },
});
