import type { SoundDevices, SoundState, VoiceReport } from '@goodcheck/client/voice/ports';
import { createStore } from 'zustand/vanilla';
import type { TellWorker } from './messages';
import { createMicrophone } from './microphone';
import { openSpeaker } from './speaker';

/** A browser gives only a device's name. "Speakers/Headphones" could be either, so it is not one. */
const isHeadset = (label = '') =>
  /head(set|phone)|ear(phone|bud)|airpods/i.test(label) && !/speaker/i.test(label);

export function createSoundDevices(
  tell: TellWorker,
  report: (report: VoiceReport) => void,
): SoundDevices {
  const state = createStore<SoundState>(() => ({
    microphone: 'off',
    speaker: 'off',
    headset: false,
  }));
  let session: { open: () => Promise<void>; end: () => void } | undefined;

  function setSpeaker(speaker: SoundState['speaker']) {
    tell({ type: 'speaker', running: speaker === 'running' });
    state.setState({ speaker });
  }

  function close() {
    session?.end();
    session = undefined;
    tell({ type: 'speaker', running: false });
    report({ type: 'level', source: 'speaker', level: 0 });
    state.setState(state.getInitialState());
  }

  function startSession() {
    const life = new AbortController();
    const { signal } = life;
    const speaker = openSpeaker({ tell, report, signal, onState: setSpeaker });
    const microphone = createMicrophone({
      tell,
      speaker,
      signal,
      onState: (microphone) => state.setState({ microphone }),
    });

    // The worklet could not be fetched. The tap that wakes a suspended speaker tries again.
    const speakerSettled = speaker.ready.catch(() => {
      if (signal.aborted) return;
      close();
      setSpeaker('suspended');
    });

    // Any tap or key lets a page sound, so nobody reads messages beside a silent radio.
    for (const gesture of ['pointerup', 'keyup'])
      addEventListener(gesture, speaker.wake, { signal, capture: true });

    /** The first device of each kind is the system's default. */
    async function readDefaults() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      const first = (kind: MediaDeviceKind) => devices.find((device) => device.kind === kind);
      state.setState({ headset: isHeadset(first('audiooutput')?.label) });
      return first('audioinput');
    }
    navigator.mediaDevices.addEventListener(
      'devicechange',
      () => void readDefaults().then(microphone.follow),
      { signal },
    );

    return {
      async open() {
        speaker.wake();
        await Promise.all([speakerSettled, microphone.open()]);
        if (signal.aborted) return;
        // A page that holds the microphone may play without a tap.
        speaker.wake();
        await readDefaults();
      },
      end: () => life.abort(),
    };
  }

  return {
    state,
    async open() {
      // Over plain HTTP a browser offers neither a microphone nor a worklet.
      if (!isSecureContext) state.setState({ microphone: 'missing' });
      else await (session ??= startSession()).open();
    },
    close,
  };
}
