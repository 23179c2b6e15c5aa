import { createApp } from '@goodcheck/mobile/app';
import { createPlatform } from '@goodcheck/mobile/platform/platform';
import { registerRootComponent } from 'expo';
import { tabStorage } from './app/tab-storage';
import { TestLogins } from './app/TestLogins';

const real = createPlatform();

registerRootComponent(
  createApp({
    ...real,
    ...tabStorage,
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? real.serverUrl,
    OtherSignIn: TestLogins,
  }),
);
