import type { ClientPorts } from '@goodcheck/client/ports';
import type { SoundState } from '@goodcheck/client/voice/ports';
import { createTransceiver } from '@goodcheck/client/voice/transceiver';
import type { Clock } from '@goodcheck/rules/clock';
import { createStore } from 'zustand';

export function createAudio(clock: Clock): Pick<ClientPorts, 'transceiver' | 'sound'> {
  const state = createStore<SoundState>(() => ({
    microphone: 'missing',
    speaker: 'off',
    headset: false,
  }));
  return {
    transceiver: createTransceiver({ clock, openSocket: (url) => new WebSocket(url) }),
    sound: { state, open: () => Promise.resolve(), close: () => undefined },
  };
}
