import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Card, Icon, IconDisc, space, Text, typeScale, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { Avatar } from '../people/Avatar';
import { LevelMeter } from './LevelMeter';
import { useRadioStatus, type Status } from './status';
import { StatusLines } from './StatusLines';

/** On a shorter screen, or with large text, the card gives way to the dial. */
const WHOLE_FROM = 750;
const LONG_NAME = 16;

function Badge({ status: { talker, accent, icon } }: { status: Status }) {
  return talker ? (
    <Avatar person={{ displayName: talker.name }} accent={accent} />
  ) : (
    <IconDisc icon={icon} accent={accent} />
  );
}

function Listeners({ short }: { short?: boolean }) {
  const { radio } = useStation();
  const channel = useStore(radio.state, (state) => state.channel);
  const count = useStore(radio.traffic, (traffic) => channel && traffic[channel.id]?.listening);
  if (count === undefined) return null;
  const words = `${count} listening`;
  return (
    <View accessible role="img" aria-label={words} style={styles.labels}>
      <Icon name="people" colour="quiet" size={14} />
      <Text variant="label" colour="quiet">
        {short ? count : words}
      </Text>
    </View>
  );
}

export function StatusCard() {
  const { colours } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const channel = useStore(useStation().radio.state, (state) => state.channel);
  const status = useRadioStatus();
  const { accent, talker, headline, detail } = status;
  const name = channel?.name ?? 'No channel';
  const edge = { borderWidth: 2, borderColor: colours[accent ?? 'card'] };

  if (height - top - bottom < WHOLE_FROM * Math.max(1, fontScale)) {
    return (
      <Card style={[styles.line, styles.slim, edge]}>
        <Badge status={status} />
        <StatusLines status={status} />
        {status.meter ? <LevelMeter status={status} /> : <Listeners short />}
      </Card>
    );
  }
  return (
    <Card style={[styles.whole, edge]}>
      <View style={styles.labels}>
        <Text variant="label" colour="quiet" numberOfLines={1} style={styles.fill}>
          {channel && `Channel ${channel.order}`}
          {channel?.restricted && ' · Restricted'}
        </Text>
        <Listeners />
      </View>
      <Text
        role="heading"
        variant={name.length > LONG_NAME ? 'heading' : 'display'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <View style={styles.line}>
        <Badge status={status} />
        <View role="status" aria-label="Radio" style={styles.fill}>
          <Text
            variant={talker && !detail ? 'heading' : 'strong'}
            colour={accent}
            numberOfLines={(talker ?? detail) ? 1 : 2}
          >
            {headline}
          </Text>
          {detail ? (
            <Text variant="small" colour="quiet" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
        <LevelMeter status={status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  whole: { gap: 0, paddingVertical: space.md, paddingHorizontal: space.lg - 2 },
  slim: { padding: space.sm, paddingRight: space.md },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  name: { lineHeight: typeScale.display.lineHeight, marginBottom: space.xs + 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
  fill: { flex: 1 },
});
