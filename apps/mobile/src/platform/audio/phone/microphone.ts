import { SAMPLE_RATE, SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import type { SoundState } from '@goodcheck/client/voice/ports';
import type { AudioLibrary, Recorder } from './library';

const format = { sampleRate: SAMPLE_RATE, channelCount: 1, bufferLength: 10 * SAMPLES_PER_MS };

interface Listeners {
  onSound: (pcm: Float32Array) => void;
  onState: (state: SoundState['microphone']) => void;
}

export function createMicrophone(
  { AudioRecorder, AudioManager }: AudioLibrary,
  { onSound, onState }: Listeners,
) {
  let recorder: Recorder | undefined;
  // Android's question itself takes the app out of the front and back, which must not ask again.
  let asked = false;

  async function isAllowed() {
    if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return true;
    if (asked) return false;
    asked = true;
    onState('asking');
    return (await AudioManager.requestRecordingPermissions()) === 'Granted';
  }

  async function close() {
    const running = recorder;
    recorder = undefined;
    running?.clearOnAudioReady();
    running?.clearOnError();
    await running?.stop();
  }

  async function fail() {
    onState('missing');
    await close();
  }

  async function open() {
    if (recorder) return;
    if (!(await isAllowed())) {
      onState('denied');
      return;
    }
    recorder = new AudioRecorder();
    recorder.onAudioReady(format, ({ buffer }) => onSound(buffer.getChannelData(0)));
    recorder.onError(() => void fail());
    const { status } = await recorder.start();
    if (status === 'success') onState('ready');
    else await fail();
  }

  return { open, close };
}
