import type { ClientPorts } from '@goodcheck/client/ports';
import type { SoundState } from '@goodcheck/client/voice/ports';
import { createEngine } from '@goodcheck/client/voice/engine';
import type { Clock } from '@goodcheck/rules/clock';
import { createStore } from 'zustand';

function noCodec(): never {
  throw new Error('This build has no codec');
}

export function createAudio(clock: Clock): Pick<ClientPorts, 'transceiver' | 'sound'> {
  const state = createStore<SoundState>(() => ({
    microphone: 'missing',
    speaker: 'off',
    headset: false,
  }));
  return {
    transceiver: createEngine({
      clock,
      openSocket: (url) => new WebSocket(url),
      codec: { createEncoder: noCodec, createDecoder: noCodec },
      onWake: () => undefined,
    }).transceiver,
    sound: { state, open: () => Promise.resolve(), close: () => undefined },
  };
}
