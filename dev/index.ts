import { createApp } from '@goodcheck/mobile/app';
import { createPlatform } from '@goodcheck/mobile/platform/platform';
import { createFakeBilling } from '@goodcheck/test/fakes/billing';
import { registerRootComponent } from 'expo';
import { tabStorage } from './app/tab-storage';
import { TestLogins } from './app/TestLogins';

const real = createPlatform();
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? real.serverUrl;

registerRootComponent(
  createApp({
    ...real,
    ...tabStorage,
    serverUrl,
    OtherSignIn: TestLogins,
    billing: createFakeBilling({ ...real, ...tabStorage }, `${serverUrl}/dev`),
  }),
);
