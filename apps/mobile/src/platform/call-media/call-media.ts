import type { CallMedia } from '@goodcheck/client/calls/port';
import { mediaDevices } from 'react-native-webrtc';
import type { AudioRoutes } from '../audio/port';
import { routeCall } from './route-call';

/** The library follows the web's interface, under types of its own. */
const devices = mediaDevices as unknown as MediaDevices;

export const createCallMedia = ({ audioRoutes }: { audioRoutes: AudioRoutes }): CallMedia => ({
  capture: (constraints) => devices.getUserMedia(constraints),
  // The library plays what arrives by itself.
  openSpeaker: (kind) => ({ play: () => undefined, close: routeCall(audioRoutes, kind) }),
});
