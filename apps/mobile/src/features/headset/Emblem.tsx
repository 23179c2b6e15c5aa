import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Disc, radius, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { StageMark, type Mark } from './StageMark';

const SIZE = { mark: 112, quiet: 132, loud: 176 };

/** A step's picture. Its ring swells with the microphone's level. */
export function Emblem(mark: Mark) {
  const { colours } = useTheme();
  const level = useStore(useStation().radio.levels, ({ microphone }) => microphone);
  const size = SIZE.quiet + level * (SIZE.loud - SIZE.quiet);
  const borderColor = mark.stage === 'done' ? colours.good : colours.action;
  return (
    <View aria-hidden style={styles.emblem}>
      <Disc fill="card" size={SIZE.loud}>
        <View style={[styles.ring, { width: size, height: size, borderColor }]} />
        <StageMark {...mark} size={SIZE.mark} />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  ring: { position: 'absolute', borderWidth: 3, borderRadius: radius.capsule },
});
