import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { space, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { onAirLook } from './status';

/** Edges every screen during a Latch or an All Call, so that an open microphone is never forgotten. */
export function OnAirFrame() {
  const { colours, compact } = useTheme();
  const insets = useSafeAreaInsets();
  const transmission = useStore(useStation().radio.state, (state) => state.transmission);
  if (!transmission || transmission.kind === 'hold') return null;
  const colour = colours[onAirLook(transmission).accent];
  return (
    <View style={[styles.frame, insets, { borderColor: colour }]}>
      <Text
        variant="label"
        colour="onAccent"
        allowFontScaling={false}
        style={[styles.tab, compact && styles.slim, { backgroundColor: colour }]}
      >
        On air
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'flex-end', borderWidth: 3, pointerEvents: 'none' },
  tab: {
    marginTop: -3,
    paddingHorizontal: space.md,
    borderBottomLeftRadius: space.sm,
    borderBottomRightRadius: space.sm,
  },
  // A compact screen's margin is all the room that it has.
  slim: { fontSize: 9, lineHeight: 10, paddingHorizontal: space.sm },
});
