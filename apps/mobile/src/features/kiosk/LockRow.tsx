import { SECOND } from '@goodcheck/rules/clock';
import { Platform } from 'react-native';
import { Row } from '../../design-system';
import { usePlatform } from '../../shell/context';
import { useNow } from '../../shell/use-now';

const byLevel = {
  full: { title: 'Fully locked', detail: 'Android keeps this device in Goodcheck.' },
  pinned: {
    title: 'Screen pinning only',
    detail: 'A system gesture can still leave the app. A full lock needs a managed device.',
  },
  off: { title: 'Not pinned', detail: 'Other apps can be opened. Tap to pin the screen.' },
};

/** What this platform can do to keep a device in the app. */
export const lockOutlook = Platform.select({
  android: 'Android pins the screen. A full lock needs a managed device.',
  ios: 'To keep an iPhone in the app, also turn on Guided Access in its Accessibility settings.',
  default: 'A browser can’t lock the device. Use its own kiosk mode for that.',
});

/** How firmly the system holds this kiosk in the app. */
export function LockRow() {
  const { taskLock } = usePlatform();
  // Android announces no change, and the user can unpin the screen at any time.
  useNow(SECOND);
  const level = taskLock?.level();
  if (!level) return <Row icon="lock-open-outline" title="No system lock" detail={lockOutlook} />;
  return (
    <Row
      {...byLevel[level]}
      icon={level === 'full' ? 'lock-closed' : 'pin-outline'}
      onPress={level === 'off' ? taskLock?.engage : undefined}
    />
  );
}
