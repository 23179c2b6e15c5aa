import { StyleSheet, View } from 'react-native';
import { Card, IconButton, radius, space, Text, useTheme } from '../../design-system';
import { useLocalTime } from '../alerts/use-local-time';

/** The weather service paints its radar in these, from drizzle to hail. */
const radarShades = ['#4E7EB2', '#56CAB0', '#0DBF13', '#0A7B0D', '#FFE200', '#FF7C00', '#E80000'];

interface Props {
  times: string[];
  shown: number;
  playing: boolean;
  onToggle: () => void;
  onStep: () => void;
}

function Scale({ fills, words }: { fills: string[]; words: string[] }) {
  return (
    <View style={styles.scale}>
      <View style={styles.bar}>
        {fills.map((backgroundColor, at) => (
          <View key={at} style={[styles.fill, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.words}>
        {words.map((word) => (
          <Text key={word} variant="tiny" colour="quiet">
            {word}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The loop's buttons, its timeline and the legend. */
export function RadarControls({ times, shown, playing, onToggle, onStep }: Props) {
  const { colours, compact } = useTheme();
  const localTime = useLocalTime();
  const still = times.length < 2;
  return (
    <Card style={compact && styles.tight}>
      <View style={styles.player}>
        <IconButton
          look="primary"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          disabled={still}
          onPress={onToggle}
        />
        <View style={styles.fill}>
          <Scale
            fills={
              still
                ? [colours.divider]
                : times.map((_, at) => (at <= shown ? colours.action : colours.divider))
            }
            words={times.filter((_, at) => at === 0 || at === times.length - 1).map(localTime)}
          />
        </View>
        <IconButton
          look="raised"
          icon="play-skip-forward"
          label="Next frame"
          disabled={still}
          onPress={onStep}
        />
      </View>
      <Scale fills={radarShades} words={['Light', 'Rain', 'Heavy or hail']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.sm, paddingVertical: space.sm + space.xs },
  player: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  scale: { gap: space.xs },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.sm,
    borderRadius: radius.capsule,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
});
