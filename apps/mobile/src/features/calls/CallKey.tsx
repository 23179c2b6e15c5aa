import { StyleSheet, View } from 'react-native';
import {
  Disc,
  Icon,
  radius,
  space,
  Tap,
  target,
  Text,
  useTheme,
  type IconName,
} from '../../design-system';

interface Props {
  label: string;
  icon: IconName | 'hang-up';
  accent?: 'good' | 'danger';
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A large round key with its name below. */
export function CallKey({ label, icon, accent, on, ...tap }: Props) {
  const size = useTheme().compact ? target.main : 68;
  const plainInk = on ? 'page' : 'text';
  return (
    <Tap
      {...tap}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={styles.key}
    >
      <Disc size={size} fill={accent ?? (on ? 'text' : 'raised')}>
        <View style={icon === 'hang-up' && styles.hungUp}>
          <Icon
            name={icon === 'hang-up' ? 'call' : icon}
            colour={accent ? 'onAccent' : plainInk}
            size={size * 0.44}
          />
        </View>
      </Disc>
      <Text variant="smallStrong" centred maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs + 2,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  hungUp: { transform: [{ rotate: '135deg' }] },
});
