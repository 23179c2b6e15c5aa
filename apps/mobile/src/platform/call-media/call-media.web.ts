import type { CallMedia } from '@goodcheck/client/calls/port';
import { player } from './player.web';

export const createCallMedia = (): CallMedia => ({
  capture: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  openSpeaker: () => ({
    play: (stream) => void (player.srcObject = stream),
    close: () => void (player.srcObject = null),
  }),
});
