import type { Member } from '@goodcheck/contracts/members';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, Tap, target, Text, useTheme } from '../../../design-system';
import { Avatar } from '../../people/Avatar';

/** One line, so that it fits above the keyboard on the smallest screen. */
export function MentionPicker({
  people,
  onPick,
}: {
  people: Member[];
  onPick: (person: Member) => void;
}) {
  const { colours } = useTheme();
  if (people.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.people}>
      {people.map((person) => (
        <Tap
          key={person.userId}
          aria-label={`Mention ${person.displayName}`}
          onPress={() => onPick(person)}
          style={[styles.person, { backgroundColor: colours.card, borderColor: colours.divider }]}
        >
          <Avatar person={person} size={38} />
          <Text variant="strong">{person.displayName}</Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  people: { gap: space.sm },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.usual,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.capsule,
  },
});
