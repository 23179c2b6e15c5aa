import type { ClientPorts } from '@goodcheck/client/ports';
import { RTCPeerConnection as NativePeerConnection } from 'react-native-webrtc';

/** The library follows the web's interface, under types of its own. */
const PeerConnection = NativePeerConnection as unknown as typeof RTCPeerConnection;

export const createPeerConnection: ClientPorts['createPeerConnection'] = (configuration) =>
  new PeerConnection(configuration);
