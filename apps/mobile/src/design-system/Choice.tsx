import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, target } from './tokens';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A row of chips, one of them chosen. */
export function Choice<T>({ label, options, value, onChange }: Props<T>) {
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: chosen ? colours.text : colours.card }]}
          >
            <Text variant="smallStrong" colour={chosen ? 'page' : 'text'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.usual,
    minWidth: target.usual,
    paddingHorizontal: space.sm,
    borderRadius: radius.capsule,
  },
});
