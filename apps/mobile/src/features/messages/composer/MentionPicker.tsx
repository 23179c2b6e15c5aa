import type { Member } from '@goodcheck/contracts/members';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, space, Text } from '../../../design-system';
import { Avatar } from '../../people/Avatar';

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
          style={styles.person}
        >
          <Avatar person={person} size={38} />
          <Text variant="strong">{person.displayName}</Text>
        </Chip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  people: { gap: space.sm },
  person: { paddingLeft: space.xs },
});
