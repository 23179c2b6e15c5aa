import { StyleSheet } from 'react-native';
import { Tap, type TapProps } from './Tap';
import { useTheme } from './theme';
import { radius, space, target, type Colour } from './tokens';

/** A small capsule to tap, with its children in a line. */
export function Chip({ fill = 'card', style, ...tap }: TapProps & { fill?: Colour }) {
  const { colours } = useTheme();
  return <Tap {...tap} style={[styles.chip, { backgroundColor: colours[fill] }, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minWidth: target.usual,
    minHeight: target.usual,
    paddingHorizontal: space.md - 2,
    borderRadius: radius.capsule,
  },
});
