import type { Page } from '@playwright/test';
import { levelsOf, SPOKEN } from '../support/pitch';

export { AUDIBLE, SPOKEN } from '../support/pitch';

interface Wiring {
  hum: (hz: number) => void;
  /** For each of the page's outputs, its last moment and all that it has sounded. */
  outputs: () => { latest: Float32Array; tape: number[] }[];
}

declare const wiring: Wiring;
declare const levelsInPage: typeof levelsOf;

/** Runs in the page, and stands where the browser meets the hardware. */
function wire(amplitude: number) {
  const taps: (() => ReturnType<Wiring['outputs']>[number])[] = [];
  const room = new AudioContext({ sampleRate: 48_000 });
  const pitch = new OscillatorNode(room, { frequency: 0 });
  const mouth = new GainNode(room, { gain: 0 });
  pitch.connect(mouth);
  pitch.start();

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    for (const track of stream.getAudioTracks()) {
      const microphone = new MediaStreamAudioDestinationNode(room, { channelCount: 1 });
      mouth.connect(microphone);
      track.stop();
      stream.removeTrack(track);
      for (const ours of microphone.stream.getTracks()) stream.addTrack(ours);
    }
    return stream;
  };

  function tap(source: AudioNode, volume = () => 1) {
    const { context } = source;
    const analyser = new AnalyserNode(context, { fftSize: 32_768 });
    const tape: number[] = [];
    let readAt = context.currentTime;
    source.connect(analyser);
    taps.push(() => {
      const recent = new Float32Array(analyser.fftSize);
      if (context.state === 'running') analyser.getFloatTimeDomainData(recent);
      const count = Math.round((context.currentTime - readAt) * context.sampleRate);
      readAt = context.currentTime;
      const gain = volume();
      const sound = recent.map((sample) => (Math.abs(sample) < 1e-9 ? 0 : sample * gain));
      const fresh = sound.subarray(Math.max(0, sound.length - count));
      if (fresh.some(Boolean)) tape.push(...fresh);
      return { latest: sound.subarray(-9600), tape };
    });
  }

  AudioNode.prototype.connect = new Proxy(Reflect.get(AudioNode.prototype, 'connect'), {
    apply(connect, source: AudioNode, args: unknown[]): unknown {
      if (args[0] instanceof AudioDestinationNode) tap(source);
      return Reflect.apply(connect, source, args);
    },
  });
  // A call is heard through a media element.
  const srcObject = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject');
  Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
    ...srcObject,
    set(this: HTMLMediaElement, stream: MediaStream | null) {
      srcObject?.set?.call(this, stream);
      if (!stream?.getAudioTracks().length) return;
      tap(room.createMediaStreamSource(stream), () =>
        this.srcObject !== stream || this.paused || this.muted ? 0 : this.volume,
      );
    },
  });

  const own: Wiring = {
    hum(hz) {
      pitch.frequency.value = hz;
      mouth.gain.value = hz > 0 ? amplitude : 0;
    },
    outputs: () => taps.map((read) => read()),
  };
  setInterval(own.outputs, 200);
  Object.assign(window, { wiring: own });
}

/** Gives a page a microphone and a speaker that a test can reach: `open({ prepare: wireSound })`. */
export async function wireSound(page: Page): Promise<void> {
  await page.addInitScript(wire, SPOKEN);
  await page.addInitScript(`window.levelsInPage = ${levelsOf.toString()}`);
}

/** Holds a pitch into the page's microphone, at `SPOKEN`. 0 Hz is silence, which it starts with. */
export const hum = (page: Page, hz: number): Promise<void> =>
  page.evaluate((hz) => wiring.hum(hz), hz);

const loudest = (page: Page, hz: number, part: 'latest' | 'tape') =>
  page.evaluate(
    ({ hz, part }) =>
      Math.max(0, ...wiring.outputs().flatMap((output) => levelsInPage(output[part], hz))),
    { hz, part },
  );

/** The amplitude of a pitch in the last 200 ms of the page's output. Use it with `expect.poll`. */
export const levelNow = (page: Page, hz: number): Promise<number> => loudest(page, hz, 'latest');

/** The greatest amplitude that a pitch has reached since the page loaded. */
export const peakLevel = (page: Page, hz: number): Promise<number> => loudest(page, hz, 'tape');
