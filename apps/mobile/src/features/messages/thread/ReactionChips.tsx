import { reactionsByEmoji } from '@goodcheck/client/messages/rows';
import type { Message } from '@goodcheck/contracts/messages';
import { StyleSheet, View } from 'react-native';
import { radius, space, Tap, target, Text, useTheme } from '../../../design-system';
import { useStation } from '../../../shell/context';
import { menuGestures } from './menu-gestures';

/** A tap joins in or takes back. The menu shows who is behind each. */
export function ReactionChips({ message, onMenu }: { message: Message; onMenu: () => void }) {
  const { colours } = useTheme();
  const { messages, userId } = useStation();
  if (message.reactions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {reactionsByEmoji(message).map(({ emoji, userIds }) => {
        const chosen = userIds.includes(userId);
        return (
          <Tap
            key={emoji}
            role="checkbox"
            aria-checked={chosen}
            {...menuGestures(onMenu)}
            onPress={() => void messages.toggleReaction(message, emoji)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: colours.card, borderColor: colours[chosen ? 'action' : 'card'] },
              ]}
            >
              <Text variant="smallStrong">{`${emoji} ${userIds.length}`}</Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    maxWidth: '100%',
    marginBottom: -space.xs,
  },
  target: { minHeight: target.usual, paddingTop: space.xs + 2 },
  chip: {
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.capsule,
  },
});
