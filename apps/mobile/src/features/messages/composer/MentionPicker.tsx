import type { Member } from '@goodcheck/contracts/members';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Icon, space, Text } from '../../../design-system';

/** One line, so that it fits above the keyboard on the smallest screen. */
export function MentionPicker({
  people,
  onPick,
}: {
  people: Member[];
  onPick: (person: Member) => void;
}) {
  if (people.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.people}>
      {people.map((person) => (
        <Chip
          key={person.userId}
          aria-label={`Mention ${person.displayName}`}
          onPress={() => onPick(person)}
        >
          <Icon name="at" colour="action" size={18} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {person.displayName}
          </Text>
        </Chip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  people: { gap: space.sm },
  name: { maxWidth: 180 },
});
