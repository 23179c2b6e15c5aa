import { Linking } from 'react-native';
import notifications, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { NotificationAccess, NotificationPermission } from './port';

async function read(): Promise<NotificationAccess> {
  const { authorizationStatus, android } = await notifications.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'off';
  return android.fullScreenIntent === AndroidNotificationSetting.DISABLED ? 'noFullScreen' : 'on';
}

export const notificationPermission: NotificationPermission | undefined = {
  read,
  async request() {
    await notifications.requestPermission();
    if ((await read()) !== 'on') await Linking.openSettings();
  },
};
