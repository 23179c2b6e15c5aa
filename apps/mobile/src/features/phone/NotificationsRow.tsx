import { Row } from '../../design-system';
import type { NotificationAccess, NotificationPermission } from '../../platform/notifications/port';
import { useSystemSetting } from './use-system-setting';

const wording: Record<NotificationAccess, { value: string; detail: string }> = {
  on: { value: 'On', detail: 'Calls and alerts reach you in other apps' },
  noFullScreen: {
    value: 'Limited',
    detail: 'Allow full-screen notifications, so that calls wake the screen',
  },
  off: { value: 'Off', detail: 'Calls cannot ring while you are away from the app. Tap to allow' },
  blocked: {
    value: 'Off',
    detail: 'Calls will not show outside this tab. Allow them from the icon beside the address',
  },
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
