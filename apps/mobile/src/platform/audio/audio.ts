import type { Clock } from '@goodcheck/rules/clock';
import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import { handset } from '../handset/handset';
import { createChime } from '../push/chime';
import { createAndroidSession } from './phone/android-session';
import { createIosSession } from './phone/ios-session';
import { createNativeCodec, type OpusModule } from './phone/opus';
import { createPhoneAudio, type PhoneAudio } from './phone/phone-audio';

const isIphone = Platform.OS === 'ios' && !Platform.isPad;

export function createAudio(clock: Clock): PhoneAudio {
  return createPhoneAudio({
    clock,
    openSocket: (url) => new WebSocket(url),
    codec: createNativeCodec(TurboModuleRegistry.getEnforcing<OpusModule & TurboModule>('Opus')),
    library: { AudioContext, AudioManager, AudioRecorder },
    chime: createChime(clock),
    session: handset ? createAndroidSession(handset) : createIosSession(AudioManager, isIphone),
  });
}
