import { createPlayer, type Player, type PlayerCommand } from '@goodcheck/client/voice/player';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import type { ProcessorName } from './messages';

declare class AudioWorkletProcessor {
  port: MessagePort;
}
declare function registerProcessor(name: ProcessorName, kind: typeof AudioWorkletProcessor): void;

/** Chromium lets go of the speaker after 30 s of pure zeros, and takes it back during a word. */
const INAUDIBLE = 1e-20;

/** Decodes on the sound thread itself, so a frame can arrive until the moment it is needed. */
class Speaker extends AudioWorkletProcessor {
  private player?: Player;

  constructor() {
    super();
    this.port.onmessage = async ({ data: worker }: MessageEvent<MessagePort>) => {
      const player = createPlayer(await loadWasmCodec(), (report) => this.port.postMessage(report));
      worker.onmessage = ({ data }: MessageEvent<PlayerCommand>) => player.command(data);
      this.player = player;
    };
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]) {
    const block = outputs[0]?.[0];
    if (block && !this.player?.render(block)) block[0] ||= INAUDIBLE;
    return true;
  }
}

class Microphone extends AudioWorkletProcessor {
  process(inputs: Float32Array[][]) {
    const block = inputs[0]?.[0];
    if (block) this.port.postMessage(block);
    return true;
  }
}

registerProcessor('speaker', Speaker);
registerProcessor('microphone', Microphone);
