import { Row } from '../../design-system';
import type { NotificationAccess, NotificationPermission } from '../../platform/notifications/port';
import { useSystemSetting } from './use-system-setting';

const wording: Record<NotificationAccess, { value: string; detail: string }> = {
  on: { value: 'On', detail: 'For calls and alerts' },
  noFullScreen: { value: 'Limited', detail: 'Tap to let calls wake the screen' },
  off: { value: 'Off', detail: 'Tap to allow calls and alerts' },
  blocked: { value: 'Off', detail: 'Blocked in this site’s settings' },
};

export function NotificationsRow({ permission }: { permission: NotificationPermission }) {
  const [access, refresh] = useSystemSetting(permission.read);
  const fixable = access === 'off' || access === 'noFullScreen';
  return (
    <Row
      icon="notifications-outline"
      title="Notifications"
      {...(access && wording[access])}
      colour={access && access !== 'on' ? 'warning' : undefined}
      onPress={fixable ? () => void permission.request().then(refresh) : undefined}
    />
  );
}
