import type { BackgroundService, Duty } from '@goodcheck/client/background/duty';
import type * as NotifyKit from 'react-native-notify-kit';
import type { Handset } from '../handset/port';
import { escapeHtml } from '../push/phone-notifier';

export interface ServiceLibraries {
  handset: Handset;
  appState: {
    currentState: string;
    addEventListener(type: 'change', listener: () => void): unknown;
  };
  notifyKit: Pick<
    typeof NotifyKit,
    'default' | 'AndroidForegroundServiceType' | 'AndroidImportance'
  >;
}

export function createAndroidService({
  handset,
  appState,
  notifyKit,
}: ServiceLibraries): BackgroundService {
  const {
    default: notifications,
    AndroidForegroundServiceType: Type,
    AndroidImportance,
  } = notifyKit;
  let wanted: Duty | null = null;
  let running: Duty | null = null;
  let work = Promise.resolve();

  async function run(duty: Duty) {
    const channelId = await notifications.createChannel({
      id: 'radio',
      name: 'Radio is on',
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    });
    await notifications.displayNotification({
      id: 'radio',
      title: escapeHtml(duty.title),
      body: duty.text,
      android: {
        channelId,
        smallIcon: 'notification_icon',
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
        asForegroundService: true,
        foregroundServiceTypes: [
          Type.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
          ...(duty.microphone ? [Type.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
        ],
      },
    });
    // Asked once the microphone's question is over, since Android shows one at a time.
    if (duty.microphone && !running?.microphone) void notifications.requestPermission();
    running = duty;
  }

  async function settle() {
    if (!wanted) {
      if (running) await notifications.stopForegroundService();
      running = null;
    } else if (appState.currentState === 'active') {
      await run(wanted);
    } else if (running) {
      // Android ends an app that starts a service, or adds the microphone to one, out of sight.
      await run({ ...wanted, microphone: running.microphone });
    }
    handset.setAwake(running !== null);
    handset.setRestartNotice(running && 'Your radio has stopped. Tap to resume.');
  }

  function update() {
    work = work.then(settle, settle);
  }

  // The service has no work of its own: it lasts until it is stopped.
  notifications.registerForegroundService(() => new Promise(() => undefined));
  appState.addEventListener('change', update);

  return (duty) => {
    wanted = duty;
    update();
  };
}
