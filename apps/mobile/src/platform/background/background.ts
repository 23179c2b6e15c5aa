import type { BackgroundService } from '@goodcheck/client/background/duty';
import { AppState } from 'react-native';
import * as notifyKit from 'react-native-notify-kit';
import { handset } from '../handset/handset';
import { createAndroidService } from './android-service';

/** iOS keeps an app running for as long as its sound does, so it lacks only leave to notify. */
const onIos: BackgroundService = (duty) => {
  if (duty?.microphone) void notifyKit.default.requestPermission();
};

export const createBackgroundService = (): BackgroundService | undefined =>
  handset ? createAndroidService({ handset, appState: AppState, notifyKit }) : onIos;
