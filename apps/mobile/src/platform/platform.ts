import type { Billing } from '@goodcheck/client/hubs/billing';
import type { ClientPorts } from '@goodcheck/client/ports';
import { createSocketPush } from '@goodcheck/client/push/push-service';
import { systemClock } from '@goodcheck/rules/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { AppState } from 'react-native';
import { createAudio } from './audio/audio';
import type { AudioRoutes } from './audio/port';
import { createBackgroundService } from './background/background';
import { bluetooth } from './bluetooth/bluetooth';
import { createCallMedia } from './call-media/call-media';
import { createTickClock } from './clock/tick-clock';
import { device } from './device/device';
import type { Handset } from './handset/port';
import { createNetwork } from './network/network';
import { notificationPermission } from './notifications/permission';
import type { NotificationPermission } from './notifications/port';
import { handset } from './handset/handset';
import { createKeys } from './keys/keys';
import { locate } from './location/locate';
import type { Locate } from './location/port';
import { createTaskLock } from './kiosk/task-lock';
import { createOverlay } from './overlay/overlay';
import { createPasskeys } from './passkeys/passkeys';
import type { Passkeys } from './passkeys/port';
import { photoFiles } from './photos/files';
import { pickPhoto } from './photos/pick';
import type { PickPhoto } from './photos/port';
import { createNotifier } from './push/notifier';
import type { Releases } from './releases/port';
import { createPeerConnection } from './rtc/peer-connection';

/** The client's ports, and those that only screens use. An entry point hands it to `createApp`. */
export interface Platform extends ClientPorts {
  pickPhoto: PickPhoto;
  locate: Locate;
  /** Absent where the system has none. */
  passkeys?: Passkeys;
  audioRoutes?: AudioRoutes;
  notificationPermission?: NotificationPermission;
  /** Only Android stops an app to save battery. */
  battery: Pick<Handset, 'isBatteryExempt' | 'requestBatteryExemption'> | null;
  /** Only the built web app fetches its own releases. */
  releases?: Releases;
  /** A further way to sign in, shown under the email form. */
  OtherSignIn?: ComponentType;
  /** Without it, the app sells nothing. */
  billing?: Billing;
}

/** The real adapters. Where phones and browsers differ, `x.web.ts` stands beside `x.ts`. */
export function createPlatform(): Platform {
  const clock = handset ? createTickClock(handset) : systemClock;
  const audio = createAudio(clock);
  return {
    ...device,
    ...audio,
    ...createNetwork(),
    clock,
    newId: randomUUID,
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    storage: AsyncStorage,
    keys: createKeys(handset),
    bluetooth,
    ...(handset && { overlay: createOverlay(handset), taskLock: createTaskLock(handset) }),
    push: createSocketPush(),
    notifier: createNotifier(),
    createPeerConnection,
    callMedia: createCallMedia(audio),
    showWhenLocked: (on) => void handset?.setShowWhenLocked(on),
    photoFiles,
    pickPhoto,
    locate,
    passkeys: createPasskeys(),
    backgroundService: createBackgroundService(),
    notificationPermission,
    battery: handset,
    isInFront: () => AppState.currentState === 'active',
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
