import type { ClientPorts } from '@goodcheck/client/ports';
import type { SoundState } from '@goodcheck/client/voice/ports';
import { createTransceiver } from '@goodcheck/client/voice/transceiver';
import type { Clock } from '@goodcheck/rules/clock';
import NodeSocket from 'ws';
import { createStore } from 'zustand/vanilla';

export function createNodeAudio(clock: Clock): Promise<Pick<ClientPorts, 'transceiver' | 'sound'>> {
  const state = createStore<SoundState>(() => ({
    microphone: 'off',
    speaker: 'off',
    headset: false,
  }));
  return Promise.resolve({
    transceiver: createTransceiver({
      clock,
      openSocket: (url) => new NodeSocket(url) as unknown as WebSocket,
    }),
    sound: {
      state,
      open: () => Promise.resolve(state.setState({ microphone: 'ready', speaker: 'running' })),
      close: () => state.setState({ microphone: 'off', speaker: 'off' }),
    },
  });
}
