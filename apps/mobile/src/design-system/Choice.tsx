import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { Text } from './Text';
import { space } from './tokens';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A row of chips, one of them chosen. */
export function Choice<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            fill={chosen ? 'text' : 'card'}
            style={styles.chip}
          >
            <Text variant="smallStrong" colour={chosen ? 'page' : 'text'} numberOfLines={1}>
              {option.label}
            </Text>
          </Chip>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
