import type { ClientPorts } from '@goodcheck/client/ports';
import { systemClock } from '@goodcheck/rules/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { AppState } from 'react-native';
import { createAudio } from './audio/audio';
import { device } from './device/device';

/** The client's ports, and those that only screens use. An entry point hands it to `createApp`. */
export interface Platform extends ClientPorts {
  /** A further way to sign in, shown under the email form. */
  OtherSignIn?: ComponentType;
}

/** The real adapters. Where phones and browsers differ, `x.web.ts` stands beside `x.ts`. */
export function createPlatform(): Platform {
  const clock = systemClock;
  return {
    ...device,
    ...createAudio(clock),
    clock,
    newId: randomUUID,
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    storage: AsyncStorage,
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
