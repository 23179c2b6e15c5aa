import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Modal } from '../design-system';

/** Hides the whole app, open dialogs too. Neither Back nor Escape leads out of it. */
export function Cover({ label, children }: PropsWithChildren<{ label: string }>) {
  useEffect(() => Keyboard.dismiss(), []);
  // iOS shows no second modal while one is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal aria-label={label} onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}
