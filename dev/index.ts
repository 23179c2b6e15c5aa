import { createApp } from '@goodcheck/mobile/app';
import { createPlatform } from '@goodcheck/mobile/platform/platform';
import { createFakeBilling } from '@goodcheck/test/fakes/billing';
import { registerRootComponent } from 'expo';
import { withDeviceControls } from './app/DeviceControls';
import { createFakePush } from './app/fake-push';
import { simulatedDevices } from './app/simulated-devices';
import { tabStorage } from './app/tab-storage';
import { TestLogins } from './app/TestLogins';

const real = createPlatform();
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? real.serverUrl;

const App = createApp({
  ...real,
  ...tabStorage,
  ...simulatedDevices(real.keys),
  serverUrl,
  OtherSignIn: TestLogins,
  push: createFakePush(serverUrl),
  billing: createFakeBilling({ ...real, ...tabStorage }, `${serverUrl}/dev`),
});

registerRootComponent(withDeviceControls(App));
