import Ionicons from '@expo/vector-icons/Ionicons';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { radius, type Accent, type Colour } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, colour = 'text', size = 22 }: IconProps) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
}

export function Disc({
  fill = 'raised',
  size = 44,
  children,
}: PropsWithChildren<{ fill?: Colour; size?: number }>) {
  const { colours } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colours[fill] }]}>
      {children}
    </View>
  );
}

interface IconDiscProps {
  icon: IconName;
  /** Lights the disc up. */
  accent?: Accent;
  /** Of the icon, while the disc is not lit. */
  colour?: Colour;
  size?: number;
}

export function IconDisc({ icon, accent, colour, size = 44 }: IconDiscProps) {
  return (
    <Disc fill={accent} size={size}>
      <Icon name={icon} colour={accent ? 'onAccent' : colour} size={size / 2} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
