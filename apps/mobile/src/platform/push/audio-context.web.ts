import { SAMPLE_RATE } from '@goodcheck/client/voice/codec';

export const openAudioContext = (): AudioContext => new AudioContext({ sampleRate: SAMPLE_RATE });
