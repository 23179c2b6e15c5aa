import type { BackgroundService } from '@goodcheck/client/background/duty';
import { AppState } from 'react-native';
import * as notifyKit from 'react-native-notify-kit';
import { handset } from '../handset/handset';
import { createAndroidService } from './android-service';

/** iOS needs none: it keeps an app running for as long as its sound does. */
export const createBackgroundService = (): BackgroundService | undefined =>
  handset ? createAndroidService({ handset, appState: AppState, notifyKit }) : undefined;
