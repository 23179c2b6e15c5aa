import type { ServiceLibraries } from '@goodcheck/mobile/platform/background/android-service';
import type { NotifierLibrary } from '@goodcheck/mobile/platform/push/phone-notifier';

const MICROPHONE = 128;
const EventType = { PRESS: 1, ACTION_PRESS: 2 };

interface Shown {
  id: string;
  title: string;
  body: string;
  android: { foregroundServiceTypes?: number[] };
}

/** Stands in for react-native-notify-kit, under the rules of Android 14. */
export function createFakeNotifyKit(isInFront: () => boolean) {
  let report: ((event: object) => void) | undefined;
  const system = {
    service: null as { title: string; body: string; microphone: boolean } | null,
    questions: 0,
    tray: new Map<string, Shown>(),
    press: (id: string, action: string) =>
      report?.({
        type: EventType.ACTION_PRESS,
        detail: { notification: { id }, pressAction: { id: action } },
      }),
  };

  const library = {
    EventType,
    AndroidCategory: { CALL: 'call' },
    AndroidImportance: { LOW: 2, HIGH: 4 },
    AndroidVisibility: { PRIVATE: 0, PUBLIC: 1 },
    AndroidForegroundServiceType: {
      FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: 2,
      FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
    },
    default: {
      registerForegroundService: () => undefined,
      createChannel: ({ id }: { id: string }) => Promise.resolve(id),
      requestPermission: () => Promise.resolve(system.questions++),
      stopForegroundService: () => Promise.resolve((system.service = null)),
      onForegroundEvent: () => undefined,
      onBackgroundEvent: (listener: typeof report) => (report = listener),
      cancelNotification: (id: string) => Promise.resolve(system.tray.delete(id)),
      displayNotification(shown: Shown) {
        const { id, title, body, android } = shown;
        if (!android.foregroundServiceTypes) return Promise.resolve(system.tray.set(id, shown));
        const microphone = android.foregroundServiceTypes.includes(MICROPHONE);
        if (!isInFront() && microphone !== system.service?.microphone) {
          throw new Error('A foreground service was started from the background');
        }
        return Promise.resolve((system.service = { title, body, microphone }));
      },
    },
  };
  return { system, library: library as unknown as ServiceLibraries['notifyKit'] & NotifierLibrary };
}
