import type { Clock } from '@goodcheck/rules/clock';
import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import { handset } from '../handset/handset';
import { createAndroidSession } from './phone/android-session';
import { createIosSession } from './phone/ios-session';
import { createNativeCodec, type OpusModule } from './phone/opus';
import { createPhoneAudio, type PhoneAudio } from './phone/phone-audio';

export function createAudio(clock: Clock): PhoneAudio {
  return createPhoneAudio({
    clock,
    openSocket: (url) => new WebSocket(url),
    codec: createNativeCodec(TurboModuleRegistry.getEnforcing<OpusModule & TurboModule>('Opus')),
    library: { AudioContext, AudioManager, AudioRecorder },
    session: handset ? createAndroidSession(handset) : createIosSession(AudioManager),
  });
}
