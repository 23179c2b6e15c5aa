import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { radius, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import type { Status } from './status';

const HEIGHT = 32;
const BAR = 4;
const STILL_LEVEL = 0.7;
const outline = [0.35, 0.65, 0.9, 0.55, 1, 0.5, 0.7];

export function LevelMeter({ status: { meter, accent = 'good' } }: { status: Status }) {
  const { colours } = useTheme();
  const still = useReducedMotion();
  const level = useStore(useStation().radio.levels, (levels) =>
    meter && !still ? levels[meter] : STILL_LEVEL,
  );
  if (!meter) return null;
  return (
    <View aria-hidden style={styles.meter}>
      {outline.map((share, at) => (
        <View
          key={at}
          style={[
            styles.bar,
            { height: BAR + (HEIGHT - BAR) * share * level, backgroundColor: colours[accent] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, height: HEIGHT },
  bar: { width: BAR, borderRadius: radius.capsule },
});
