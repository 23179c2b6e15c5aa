import type { ClientPorts } from '@goodcheck/client/ports';

export const createPeerConnection: ClientPorts['createPeerConnection'] = (configuration) =>
  new RTCPeerConnection(configuration);
