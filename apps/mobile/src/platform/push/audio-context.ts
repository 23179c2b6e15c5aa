import { SAMPLE_RATE } from '@goodcheck/client/voice/codec';
import { AudioContext as NativeAudioContext } from 'react-native-audio-api';

/** The library follows the web's interface, under types of its own. */
export const openAudioContext = (): AudioContext =>
  new NativeAudioContext({ sampleRate: SAMPLE_RATE }) as unknown as AudioContext;
