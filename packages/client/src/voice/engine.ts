import type { Clock } from '@goodcheck/rules/clock';
import type { Codec } from './codec';
import type { Transceiver } from './ports';

export interface EngineOptions {
  clock: Clock;
  openSocket: (url: string) => WebSocket;
  codec: Codec;
  /** There is sound to play again, after `render` said that there was none. */
  onWake: () => void;
}

/** The whole voice path on one thread, with the two ends that a platform wires to its devices. */
export interface Engine {
  transceiver: Transceiver;
  /** Takes the microphone's samples, in blocks of any length, for as long as it is open. */
  capture: (pcm: Float32Array) => void;
  /**
   * Fills `block` with what the speaker plays next. Call it at the speaker's own pace. After it
   * returns false there is only silence, and it need not be called again until `onWake`.
   */
  render: (block: Float32Array) => boolean;
  /** While the speaker is not running, which it is not at first, what arrives is dropped. */
  setSpeaker: (running: boolean) => void;
}
