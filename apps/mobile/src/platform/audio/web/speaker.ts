import { SAMPLE_RATE } from '@goodcheck/client/voice/codec';
import type { SoundState, VoiceReport } from '@goodcheck/client/voice/ports';
import { WORKLET_URL, type ProcessorName, type TellWorker } from './messages';

interface SpeakerOptions {
  tell: TellWorker;
  report: (report: VoiceReport) => void;
  onState: (state: SoundState['speaker']) => void;
  /** Closes the speaker. Nothing is reported after it. */
  signal: AbortSignal;
}

export interface Speaker {
  context: AudioContext;
  /** The worklet has loaded, and the player is wired to the Worker. */
  ready: Promise<void>;
  /** Asks the browser to let it sound. The answer comes as a change of state. */
  wake: () => void;
}

export function openSpeaker({ tell, report, onState, signal }: SpeakerOptions): Speaker {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 0 });
  signal.addEventListener('abort', () => void context.close());

  async function wire() {
    await context.audioWorklet.addModule(WORKLET_URL);
    signal.throwIfAborted();
    const player = new AudioWorkletNode(context, 'speaker' satisfies ProcessorName, {
      numberOfInputs: 0,
      outputChannelCount: [1],
    });
    const { port1, port2 } = new MessageChannel();
    player.port.postMessage(port1, [port1]);
    tell({ type: 'player', port: port2 }, [port2]);
    player.port.onmessage = ({ data }: MessageEvent<VoiceReport>) => {
      if (!signal.aborted) report(data);
    };
    player.connect(context.destination);

    const showState = () => onState(context.state === 'closed' ? 'off' : context.state);
    context.addEventListener('statechange', showState, { signal });
    showState();
  }

  return { context, ready: wire(), wake: () => void context.resume().catch(() => undefined) };
}
