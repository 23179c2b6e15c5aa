import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';
import { radius } from './tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it shows a press, and dims when disabled. */
export function Tap({ style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
    />
  );
}

/** Makes its whole parent a button, and leaves the parent's words for a screen reader to read. */
export function TapOver({ label, onPress }: { label: string; onPress: () => void }) {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.over,
        pressed && { backgroundColor: colours.page, opacity: 0.3 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, borderRadius: radius.card },
});
