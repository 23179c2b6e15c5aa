import type { Peer } from '@goodcheck/client/calls/call-state';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  radius,
  space,
  target,
  Text,
  useTheme,
  type Colour,
  type IconName,
} from '../../design-system';
import { Avatar } from './Avatar';

/** Buttons touch each other, and this margin inside each one keeps their discs apart. */
const BUTTON_MARGIN = 3;

interface ButtonProps {
  icon: IconName;
  label: string;
  dimmed?: boolean;
  onPress: () => void;
}

export function RowButton({ dimmed, ...button }: ButtonProps) {
  return (
    <IconButton
      {...button}
      look="raised"
      size={target.usual - 2 * BUTTON_MARGIN}
      style={[styles.button, dimmed && styles.dimmed]}
    />
  );
}

interface Props extends PropsWithChildren {
  person: Peer;
  /** A word after the name. */
  tag?: string;
  dot?: Colour;
  buttons: ReactNode;
}

/** A person in a list. Its children go under the name. */
export function PersonLine({ person, tag, dot, buttons, children }: Props) {
  const { colours, compact } = useTheme();
  return (
    <View role="listitem" style={styles.line}>
      <View>
        <Avatar person={person} size={compact ? 36 : 44} />
        {dot && (
          <View
            style={[styles.dot, { backgroundColor: colours[dot], borderColor: colours.card }]}
          />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={2}>
            {person.displayName}
          </Text>
          {tag ? (
            <Text variant="tiny" colour="action">
              {tag}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm + 2,
    paddingLeft: space.sm + space.xs,
    paddingRight: space.sm,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: space.md,
    height: space.md,
    borderWidth: 3,
    borderRadius: radius.capsule,
  },
  words: { flex: 1, paddingLeft: space.sm + 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs + 2 },
  button: { padding: BUTTON_MARGIN },
  dimmed: { opacity: 0.45 },
});
