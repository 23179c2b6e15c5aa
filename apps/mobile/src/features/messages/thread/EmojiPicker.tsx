import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, radius, space, Tap, target, Text, useTheme } from '../../../design-system';

const usual = ['👍', '✅', '👀', '❤️', '😂'];
const further = '👎 ❌ ❓ ⚠️ 🙏 👏 👌 🙌 💪 🔥 🎉 💯 😮 😢 🤔 🏃 ⏳ 🎬 ☕'.split(' ');

interface Props {
  chosen: string[];
  onToggle: (emoji: string) => void;
}

export function EmojiPicker({ chosen, onToggle }: Props) {
  const { colours, compact } = useTheme();
  const [whole, setWhole] = useState(false);
  // The button that shows the rest goes when pressed, and would take the focus with it.
  const grid = useRef<View>(null);
  useEffect(() => {
    if (whole) grid.current?.focus();
  }, [whole]);
  const perLine = compact ? 5 : 6;
  const cell = [styles.cell, { width: `${100 / perLine}%` } as const];
  return (
    <View ref={grid} tabIndex={whole ? -1 : undefined} style={styles.grid}>
      {(whole ? [...usual, ...further] : usual.slice(0, perLine - 1)).map((emoji) => (
        <View key={emoji} style={cell}>
          <Tap
            role="checkbox"
            aria-checked={chosen.includes(emoji)}
            onPress={() => onToggle(emoji)}
            style={[
              styles.emoji,
              {
                backgroundColor: colours.card,
                borderColor: colours[chosen.includes(emoji) ? 'action' : 'card'],
              },
            ]}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Tap>
        </View>
      ))}
      {!whole && (
        <View style={cell}>
          <IconButton icon="add" label="More reactions" onPress={() => setWhole(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { alignItems: 'center' },
  emoji: {
    alignItems: 'center',
    justifyContent: 'center',
    width: target.usual,
    height: target.usual,
    borderWidth: 2,
    borderRadius: radius.capsule,
  },
});
