import { createSignal } from '../core/signal';
import { createPlayer } from './player';
import type { Transceiver, TransceiverReport } from './ports';
import { createTransceiver, type TransceiverCore, type TransceiverOptions } from './transceiver';

export interface EngineOptions extends Pick<TransceiverOptions, 'clock' | 'openSocket' | 'codec'> {
  /** There is sound to play again, after `render` said that there was none. */
  onWake: () => void;
}

export interface Engine extends Pick<TransceiverCore, 'capture' | 'setSpeaker'> {
  transceiver: Transceiver;
  /**
   * Fills `block` with what the speaker plays next. Call it at the speaker's own pace. After it
   * returns false there is only silence, and it need not be called again until `onWake`.
   */
  render: (block: Float32Array) => boolean;
}

/** The whole voice path on one thread, with the two ends that a platform wires to its devices. */
export function createEngine({ onWake, ...options }: EngineOptions): Engine {
  const reports = createSignal<TransceiverReport>();
  const player = createPlayer(options.codec, reports.emit);
  let awake = false;

  const { command, capture, setSpeaker } = createTransceiver({
    ...options,
    report: reports.emit,
    play(order) {
      player.command(order);
      if (awake || (order.type !== 'frame' && order.type !== 'tone')) return;
      awake = true;
      onWake();
    },
  });

  return {
    transceiver: { command, onReport: reports.listen },
    capture,
    setSpeaker,
    render: (block) => (awake = player.render(block)),
  };
}
