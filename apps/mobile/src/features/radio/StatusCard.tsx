import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Disc, Icon, space, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { Avatar } from '../people/Avatar';
import { LevelMeter } from './LevelMeter';
import { useRadioStatus } from './status';

export function StatusCard() {
  const { colours } = useTheme();
  const { radio } = useStation();
  const channel = useStore(radio.state, (state) => state.channel);
  const listening = useStore(radio.traffic, (traffic) => channel && traffic[channel.id]?.listening);
  const status = useRadioStatus();
  const { accent, talker } = status;

  return (
    <Card style={[styles.card, { borderColor: colours[accent ?? 'card'] }]}>
      <View style={styles.labels}>
        <Text variant="label" colour="quiet" numberOfLines={1} style={styles.fill}>
          {channel && `Channel ${channel.order}`}
          {channel?.restricted && ' · Restricted'}
        </Text>
        {listening !== undefined && (
          <>
            <Icon name="people" colour="quiet" size={14} />
            <Text variant="label" colour="quiet">
              {listening} listening
            </Text>
          </>
        )}
      </View>
      <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {channel?.name ?? 'No channel'}
      </Text>
      <View style={styles.status}>
        {talker ? (
          <Avatar person={{ displayName: talker.name }} accent={accent} />
        ) : (
          <Disc fill={accent}>
            <Icon name={status.icon} colour={accent && 'onAccent'} />
          </Disc>
        )}
        <View role="status" aria-label="Radio" aria-live="polite" style={styles.fill}>
          <Text
            variant={talker && !status.detail ? 'heading' : 'strong'}
            colour={accent}
            numberOfLines={(talker ?? status.detail) ? 1 : 2}
          >
            {status.headline}
          </Text>
          {status.detail ? (
            <Text variant="small" colour="quiet" numberOfLines={1}>
              {status.detail}
            </Text>
          ) : null}
        </View>
        <LevelMeter status={status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md + 2, paddingHorizontal: space.lg - 2, borderWidth: 2 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2, marginTop: space.sm },
  fill: { flex: 1 },
});
