import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from './Icon';
import { useTheme } from './theme';
import type { Colour } from './tokens';

/** Decoration only, like an icon. With reduced motion it is an hourglass that stands still. */
export function Spinner({ colour = 'action', large }: { colour?: Colour; large?: boolean }) {
  const { colours } = useTheme();
  return useReducedMotion() ? (
    <Icon name="hourglass-outline" colour={colour} size={large ? 36 : 20} />
  ) : (
    <ActivityIndicator aria-hidden size={large ? 'large' : 'small'} color={colours[colour]} />
  );
}
