import type { Row } from '@goodcheck/client/messages/rows';
import { Pressable, StyleSheet, View } from 'react-native';
import { space, Tap, target, useTheme, type Colour } from '../../../design-system';
import { BubbleText } from './BubbleText';
import { menuGestures } from './menu-gestures';
import type { Opened } from './MessageDialog';
import { Thumbnail } from './Thumbnail';

const CORNER = 20;
const PHOTO_WIDTH = 260;

interface Props {
  row: Row;
  own: boolean;
  sought: boolean;
  onOpen: (part: Opened['part']) => void;
}

export function Bubble({ row, own, sought, onOpen }: Props) {
  const { colours } = useTheme();
  const sent = 'message' in row;
  const fill: Colour = !sent ? 'raised' : own ? 'action' : 'card';
  const menu = menuGestures(() => onOpen('menu'));
  return (
    <Pressable
      role="article"
      {...menu}
      // A tap leaves the text free to be selected. Enter opens the menu.
      onPress={({ type }) => type === 'keyup' && onOpen('menu')}
      style={[
        styles.bubble,
        { backgroundColor: colours[fill] },
        own ? styles.own : styles.theirs,
        row.imageSize && styles.withPhoto,
        sought && { borderWidth: 2, borderColor: colours.text },
      ]}
    >
      {row.imageSize && (
        <Tap aria-label="Photo" {...menu} onPress={() => onOpen(sent ? 'photo' : 'menu')}>
          <Thumbnail row={row} {...row.imageSize} />
        </Tap>
      )}
      {row.text ? (
        <View style={styles.text}>
          <BubbleText text={row.text} mentions={row.mentions} onAccent={fill === 'action'} />
        </View>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    minWidth: target.usual,
    borderRadius: CORNER,
    overflow: 'hidden',
    cursor: 'auto',
  },
  own: { borderTopRightRadius: space.sm },
  theirs: { borderTopLeftRadius: space.sm },
  withPhoto: { width: PHOTO_WIDTH },
  text: {
    minHeight: target.usual,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
});
