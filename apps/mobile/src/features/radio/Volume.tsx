import { StyleSheet, View } from 'react-native';
import { IconButton, space, Text, useTheme } from '../../design-system';

const STEPS = 10;

interface Props {
  of: string;
  volume: number;
  onChange: (volume: number) => void;
}

/** Buttons rather than a slider, for gloves. It stops short of silence, so a lit chip is always heard. */
export function Volume({ of, volume, onChange }: Props) {
  const { colours } = useTheme();
  const step = Math.round(volume * STEPS);
  return (
    <View role="group" aria-label={`${of} volume`} style={styles.volume}>
      <IconButton
        look="raised"
        icon="remove"
        label={`Quieter: ${of}`}
        disabled={step <= 1}
        onPress={() => onChange((step - 1) / STEPS)}
      />
      <View aria-hidden style={styles.ramp}>
        {Array.from({ length: STEPS }, (_, at) => (
          <View
            key={at}
            style={[
              styles.bar,
              { height: 8 + 2 * at, backgroundColor: colours[at < step ? 'action' : 'divider'] },
            ]}
          />
        ))}
      </View>
      <Text aria-live="polite" variant="smallStrong" centred style={styles.figure}>
        {Math.round(volume * 100)}%
      </Text>
      <IconButton
        look="raised"
        icon="add"
        label={`Louder: ${of}`}
        disabled={step >= STEPS}
        onPress={() => onChange((step + 1) / STEPS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingTop: 0,
  },
  ramp: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingLeft: space.xs,
  },
  bar: { flex: 1, borderRadius: 3 },
  figure: { minWidth: 40 },
});
