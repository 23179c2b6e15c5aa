type Description = RTCSessionDescriptionInit;

/** Carries nothing. It is connected once an offer has met its answer, if `hasRoute` says so. */
export function createFakePeerConnection(
  configuration: RTCConfiguration,
  hasRoute: () => boolean = () => true,
) {
  const events = new EventTarget();
  const describe = ({ type }: Description) => {
    if (type === 'answer') fake.become(hasRoute() ? 'connected' : 'failed');
    return Promise.resolve();
  };
  const fake = {
    configuration,
    connectionState: 'new',
    addEventListener: events.addEventListener.bind(events),
    addTrack: () => ({ replaceTrack: () => Promise.resolve() }),
    createDataChannel() {
      throw new Error('This connection carries no data, so its device finds no peers');
    },
    addTransceiver: () => undefined,
    setConfiguration: (next: RTCConfiguration) => void (fake.configuration = next),
    createOffer: () => Promise.resolve({ type: 'offer', sdp: 'v=0' }),
    createAnswer: () => Promise.resolve({ type: 'answer', sdp: 'v=0' }),
    setLocalDescription: describe,
    setRemoteDescription: describe,
    close: () => void (fake.connectionState = 'closed'),
    become(state: RTCPeerConnectionState) {
      if (fake.connectionState === state) return;
      fake.connectionState = state;
      events.dispatchEvent(new Event('connectionstatechange'));
    },
  };
  return fake as typeof fake & RTCPeerConnection;
}
