import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** notify-kit's own option takes only a file inside the project, and two projects share this one. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      await cp(
        join(__dirname, '../assets/notification-icon.png'),
        join(
          android.modRequest.platformProjectRoot,
          'app/src/main/res/drawable-xxxhdpi/notification_icon.png',
        ),
      );
      return android;
    },
  ]);

export default withNotificationIcon;
