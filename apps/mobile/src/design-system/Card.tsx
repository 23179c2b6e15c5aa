import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

/**
 * With `rows` it has little padding of its own, for a list of `Row`s. Where nothing else can take
 * the focus, give it a `tabIndex`, or a keyboard cannot scroll to it.
 */
export function Card({ rows, style, ...rest }: ViewProps & { rows?: boolean }) {
  const { colours, compact } = useTheme();
  const padding = rows ? styles.rows : { padding: compact ? space.md : space.lg, gap: space.md };
  return (
    <View {...rest} style={[styles.card, { backgroundColor: colours.card }, padding, style]} />
  );
}

/** A small capital label over a group, and a quiet note under it. */
export function Section({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" colour="quiet" style={styles.inset}>
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="small" colour="quiet" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  rows: { paddingVertical: space.xs },
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.sm },
});
