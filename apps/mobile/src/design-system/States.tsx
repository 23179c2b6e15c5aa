import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Disc, Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { space, type Colour } from './tokens';

export function Loading({ label }: { label: string }) {
  return (
    <View role="status" style={styles.centre}>
      <Spinner large />
      <Text colour="quiet" centred>
        {label}
      </Text>
    </View>
  );
}

interface Props {
  icon: IconName;
  colour?: Colour;
  title: string;
  /** What to do next. */
  text: string;
  /** For a screen that does not scroll by itself. */
  scroll?: boolean;
}

/** Stands where content would be, when there is none. Its children are the buttons. */
export function EmptyState({
  icon,
  colour = 'action',
  title,
  text,
  scroll,
  children,
}: PropsWithChildren<Props>) {
  const { compact } = useTheme();
  const content = (
    // With no button to take the focus, a keyboard could not scroll to its end.
    <View tabIndex={children ? undefined : 0} style={[styles.centre, compact && styles.tight]}>
      <Disc fill="card" size={compact ? 56 : 88}>
        <Icon name={icon} colour={colour} size={compact ? 28 : 40} />
      </Disc>
      <View style={styles.column}>
        <Text role="heading" aria-level={2} variant="heading" centred>
          {title}
        </Text>
        <Text colour="quiet" centred>
          {text}
        </Text>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
  if (!scroll) return content;
  return <ScrollView contentContainerStyle={styles.scrolled}>{content}</ScrollView>;
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  scrolled: { flexGrow: 1, paddingVertical: space.sm },
  tight: { gap: space.sm + space.xs, paddingVertical: 0, paddingHorizontal: space.sm },
  column: { width: '100%', maxWidth: 360, gap: space.sm },
});
