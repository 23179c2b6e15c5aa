import { MAX_MONITORED } from '@goodcheck/contracts/floor';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Confined, Sheet, space, SwitchRow, Text } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { ChannelNumber } from '../hubs/ChannelNumber';
import { Volume } from './Volume';

export function MonitorSheet({ onClose }: { onClose: () => void }) {
  const { radio } = useStation();
  const { channels } = useHub();
  const { channel: active, monitored } = useStore(radio.state);
  const full = monitored.length >= MAX_MONITORED;
  return (
    <Sheet title={`Monitor ${monitored.length} of ${MAX_MONITORED}`} onClose={onClose}>
      <Text variant="small" colour="quiet" style={styles.note}>
        You hear these wherever the dial is. Hold a channel’s chip to reply on it.
      </Text>
      <View style={styles.list}>
        {channels.map(({ id, name, order, colour, readOnly }) => {
          const volume = monitored.find(({ channel }) => channel.id === id)?.volume;
          const on = volume !== undefined;
          return (
            <Card key={id} style={styles.card}>
              <Confined>
                <SwitchRow
                  title={name}
                  detail={readOnly ? 'Read-only' : id === active?.id ? 'On the dial' : undefined}
                  leading={<ChannelNumber order={order} colour={colour} size={32} />}
                  on={on}
                  disabled={readOnly || (full && !on)}
                  onChange={(wanted) => (wanted ? radio.monitor(id) : radio.unmonitor(id))}
                />
                {on && (
                  <Volume of={name} volume={volume} onChange={(to) => radio.monitor(id, to)} />
                )}
              </Confined>
            </Card>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.sm },
  list: { gap: space.xs + 2 },
  card: { padding: 0, gap: 0 },
});
