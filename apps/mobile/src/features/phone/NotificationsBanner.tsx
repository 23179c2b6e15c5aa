import { Banner } from '../../design-system';
import type { NotificationPermission } from '../../platform/notifications/port';
import { useSystemSetting } from './use-system-setting';

/** A browser asks only after a tap, and few would look for that in Settings. */
export function NotificationsBanner({ permission }: { permission: NotificationPermission }) {
  const [access, refresh] = useSystemSetting(permission.read);
  if (access !== 'off') return null;
  return (
    <Banner
      tone="info"
      icon="notifications"
      text="See who is calling while you are in another app."
      action={{ label: 'Allow', onPress: () => void permission.request().then(refresh) }}
    />
  );
}
