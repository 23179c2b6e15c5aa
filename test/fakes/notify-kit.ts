import type { ServiceLibraries } from '@goodcheck/mobile/platform/background/android-service';

const MICROPHONE = 128;

interface Shown {
  title: string;
  body: string;
  android: { foregroundServiceTypes: number[] };
}

/** Stands in for react-native-notify-kit's foreground service, under the rules of Android 14. */
export function createFakeNotifyKit(isInFront: () => boolean) {
  const system = {
    service: null as { title: string; body: string; microphone: boolean } | null,
    questions: 0,
  };

  const library = {
    AndroidImportance: { LOW: 2 },
    AndroidForegroundServiceType: {
      FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: 2,
      FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
    },
    default: {
      registerForegroundService: () => undefined,
      createChannel: ({ id }: { id: string }) => Promise.resolve(id),
      requestPermission: () => Promise.resolve(system.questions++),
      stopForegroundService: () => Promise.resolve((system.service = null)),
      displayNotification({ title, body, android }: Shown) {
        const microphone = android.foregroundServiceTypes.includes(MICROPHONE);
        if (!isInFront() && microphone !== system.service?.microphone) {
          throw new Error('A foreground service was started from the background');
        }
        return Promise.resolve((system.service = { title, body, microphone }));
      },
    },
  };
  return { system, library: library as unknown as ServiceLibraries['notifyKit'] };
}
