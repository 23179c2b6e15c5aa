import type { CallMedia } from '@goodcheck/client/calls/port';
import { mediaDevices, type MediaStream as NativeStream } from 'react-native-webrtc';
import type { AudioRoutes } from '../audio/port';
import { proximity } from '../handset/handset';
import { routeCall } from './route-call';

/** The library follows the web's interface, under types of its own. */
const devices = mediaDevices as unknown as MediaDevices;

export function createCallMedia({ audioRoutes }: { audioRoutes: AudioRoutes }): CallMedia {
  const captured: NativeStream[] = [];
  return {
    async capture(constraints) {
      const stream = await devices.getUserMedia(constraints);
      captured.push(stream as unknown as NativeStream);
      return stream;
    },
    openSpeaker(kind) {
      const restoreRoute = routeCall(audioRoutes, proximity, kind);
      return {
        // The library plays what arrives by itself.
        play: () => undefined,
        close() {
          restoreRoute();
          // Stopping a track only mutes it. Its source, and a camera's thread, last until this.
          for (const stream of captured.splice(0)) stream.release();
        },
      };
    },
  };
}
