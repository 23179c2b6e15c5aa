import type { Notifier } from '@goodcheck/client/push/notifier';
import { Platform } from 'react-native';
import * as notifyKit from 'react-native-notify-kit';
import { createPhoneNotifier } from './phone-notifier';

export const createNotifier = (): Notifier =>
  createPhoneNotifier(notifyKit, Platform.OS === 'android');
