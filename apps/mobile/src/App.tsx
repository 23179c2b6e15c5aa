import { openClient, type Client } from '@goodcheck/client/client';
import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, use, useEffect, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ThemeProvider } from './design-system';
import { AlertModal } from './features/alerts/AlertModal';
import { CallScreen } from './features/calls/CallScreen';
import { HoldInvite } from './features/invites/held-invite';
import { KioskGate } from './features/kiosk/KioskGate';
import { SignInScreen } from './features/sign-in/SignInScreen';
import { Navigation } from './navigation/Navigation';
import { resetAddress } from './platform/device/address';
import type { Platform } from './platform/platform';
import { ClientContext, PlatformContext, StationContext } from './shell/context';
import { CrashScreen } from './shell/CrashScreen';
import { LeaveGuard } from './shell/LeaveGuard';
import { NoticeHost } from './shell/NoticeHost';

function Root({ opening }: { opening: Promise<Client> }) {
  const client = use(opening);
  const { station } = useStore(client.state);
  const { theme, layout } = useStore(client.preferences);
  useEffect(() => {
    if (!station) resetAddress();
  }, [station]);
  return (
    <ClientContext value={client}>
      <ThemeProvider theme={theme} layout={layout}>
        <KioskGate>
          {station ? (
            <StationContext key={station.userId} value={station}>
              <QueryClientProvider client={station.queries.client}>
                <Navigation />
                <AlertModal />
                <CallScreen />
                <LeaveGuard />
              </QueryClientProvider>
            </StationContext>
          ) : (
            <>
              <SignInScreen />
              <HoldInvite />
            </>
          )}
        </KioskGate>
        <NoticeHost />
      </ThemeProvider>
    </ClientContext>
  );
}

/** The client opens here, outside React, so that the radio runs on when a phone drops its screens. */
export function createApp(platform: Platform): ComponentType {
  let opening = openClient(platform);
  const Opened = () => <Root opening={opening} />;
  const retry = () => {
    opening = opening.catch(() => openClient(platform));
  };
  // A latched microphone must not stay open behind the crash screen.
  const unlatch = () =>
    void opening.then(
      ({ state }) => state.getState().station?.radio.arm('hold'),
      () => undefined,
    );

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PlatformContext value={platform}>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={unlatch} onReset={retry}>
              <Suspense>
                <Opened />
              </Suspense>
            </ErrorBoundary>
          </PlatformContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
