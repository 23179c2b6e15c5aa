import { SAMPLE_RATE } from '@goodcheck/client/voice/codec';
import type { SoundState } from '@goodcheck/client/voice/ports';
import type { ProcessorName, TellWorker } from './messages';
import type { Speaker } from './speaker';

declare const MediaStreamTrackProcessor:
  | (new (init: { track: MediaStreamTrack; maxBufferSize: number }) => {
      readable: ReadableStream<AudioData>;
    })
  | undefined;

/** A loudspeaker is muted while its user talks, so there is no echo to cancel. */
const CONSTRAINTS: MediaTrackConstraints = {
  channelCount: 1,
  sampleRate: SAMPLE_RATE,
  autoGainControl: true,
  echoCancellation: false,
  noiseSuppression: false,
};

interface MicrophoneOptions {
  tell: TellWorker;
  speaker: Speaker;
  onState: (state: SoundState['microphone']) => void;
  /** Closes the microphone. Nothing is reported after it. */
  signal: AbortSignal;
}

export interface Microphone {
  /** Does nothing if it is open already. */
  open: () => Promise<void>;
  /** Moves to the system's default input, given here, if that is another device. */
  follow: (input: MediaDeviceInfo | undefined) => void;
}

export function createMicrophone({
  tell,
  speaker,
  onState,
  signal,
}: MicrophoneOptions): Microphone {
  let current: { groupId: string | undefined; release: () => void } | undefined;
  let opening: Promise<void> | undefined;
  let denied = false;

  function release() {
    current?.release();
    current = undefined;
  }

  /** Reading the track directly saves some 20 ms, but only an audio graph can resample. */
  async function feedWorker(track: MediaStreamTrack): Promise<AudioNode | undefined> {
    const direct = track.getSettings().sampleRate === SAMPLE_RATE;
    if (direct && typeof MediaStreamTrackProcessor !== 'undefined') {
      const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 30 });
      tell({ type: 'microphone', source: readable }, [readable]);
      return undefined;
    }
    await speaker.ready;
    const source = speaker.context.createMediaStreamSource(new MediaStream([track]));
    const tap = new AudioWorkletNode(speaker.context, 'microphone' satisfies ProcessorName, {
      numberOfOutputs: 0,
    });
    source.connect(tap);
    tell({ type: 'microphone', source: tap.port }, [tap.port]);
    return source;
  }

  async function acquire(): Promise<SoundState['microphone']> {
    let track: MediaStreamTrack | undefined;
    try {
      [track] = (
        await navigator.mediaDevices.getUserMedia({ audio: CONSTRAINTS })
      ).getAudioTracks();
      if (!track) return 'missing';
      release();
      const source = await feedWorker(track);
      signal.throwIfAborted();
      track.onended = () => {
        release();
        void open();
      };
      current = {
        groupId: track.getSettings().groupId,
        release() {
          track?.stop();
          source?.disconnect();
        },
      };
      return 'ready';
    } catch (error) {
      track?.stop();
      release();
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'denied'
        : 'missing';
    }
  }

  function reopen(): Promise<void> {
    return (opening ??= acquire().then((state) => {
      opening = undefined;
      denied = state === 'denied';
      if (!signal.aborted) onState(state);
    }));
  }

  async function open() {
    if (current) return;
    const opened = reopen();
    onState('asking');
    await opened;
  }

  signal.addEventListener('abort', release);
  return {
    open,
    follow(input) {
      if (input && !denied && input.groupId !== current?.groupId) void reopen();
    },
  };
}
