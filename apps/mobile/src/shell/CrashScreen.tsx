import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen, ThemeProvider } from '../design-system';
import { usePlatform } from './context';

/** Brings its own theme, since the saved one may be what failed to open. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { releases } = usePlatform();
  // A part of the web app that failed to load is only asked for again by a new page.
  const restart = releases?.restart ?? resetErrorBoundary;
  return (
    <ThemeProvider theme="dark" layout="auto">
      <Screen>
        <EmptyState
          icon="construct-outline"
          colour="warning"
          title="Goodcheck hit a problem"
          text="This screen stopped working. Restart to get back on the radio. Queued messages are kept."
        >
          <Button icon="refresh" label="Restart" onPress={() => restart()} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
