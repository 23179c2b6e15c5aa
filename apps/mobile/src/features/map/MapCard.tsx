import { Suspense, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Confined, Loading, radius, space, Text, useTheme } from '../../design-system';
import { Canvas } from './Canvas';
import type { CanvasProps } from './canvas-props';

export const MAP_CREDIT = 'US Census · Natural Earth · © GeoNames, CC BY';

type Props = PropsWithChildren<Omit<CanvasProps, 'onLoaded'>>;

function Failure({ error }: FallbackProps) {
  const unfetched = error instanceof Error && error.name === 'AsyncRequireError';
  return (
    <Text variant="small" colour="quiet" centred style={styles.failure}>
      {unfetched
        ? 'The map didn’t download. Reload the page once you are online.'
        : 'The map can’t be drawn on this device.'}
    </Text>
  );
}

/** A map that fills its parent, with its children laid over it. Its failure takes nothing else down. */
export function MapCard({ children, ...canvas }: Props) {
  const { colours, dark } = useTheme();
  const theme = dark ? 'dark' : 'light';
  const [loadedIn, setLoadedIn] = useState<typeof theme>();
  return (
    <View style={[styles.card, { backgroundColor: colours.card }]}>
      <Confined>
        <ErrorBoundary FallbackComponent={Failure}>
          <Suspense>
            <Canvas key={theme} {...canvas} onLoaded={() => setLoadedIn(theme)} />
          </Suspense>
          {/* Until its land has loaded, a map is all sea. */}
          {loadedIn !== theme && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colours.card }]}>
              <Loading label="Loading the map…" />
            </View>
          )}
          <View style={styles.chips}>{children}</View>
        </ErrorBoundary>
      </Confined>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', borderRadius: radius.card, overflow: 'hidden' },
  failure: { padding: space.md },
  chips: {
    position: 'absolute',
    inset: space.sm + space.xs,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
