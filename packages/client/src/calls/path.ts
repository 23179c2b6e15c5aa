import type { CallSignal, IceServer } from '@goodcheck/contracts/calls';

/** The encrypted path between a call's two devices. */
export interface Path {
  /** Looks for a route afresh. Only the caller offers, so offers never cross. */
  negotiate: (iceServers: IceServer[], offering: boolean) => void;
  take: (signal: CallSignal) => void;
  close: () => void;
}

export const configurationFor = (iceServers: IceServer[]): RTCConfiguration => ({
  iceServers,
  bundlePolicy: 'max-bundle',
});

export function createPath(
  connection: RTCPeerConnection,
  send: (signal: CallSignal) => void,
  onState: (state: RTCPeerConnectionState) => void,
): Path {
  let work = Promise.resolve();
  let offers = 0;

  /** A step that fails is one that came too late. If no route results, the call's timer ends it. */
  function inTurn(step: () => Promise<void>) {
    work = work.then(step).catch(() => undefined);
  }

  async function describe(type: 'offer' | 'answer', round: number) {
    const { sdp = '' } = await (type === 'offer'
      ? connection.createOffer({ iceRestart: round > 1 })
      : connection.createAnswer());
    // Sent first, so that it is ahead of the candidates that setting it brings forth.
    send({ description: { type, sdp, round } });
    await connection.setLocalDescription({ type, sdp });
  }

  async function take({ description, candidate }: CallSignal) {
    if (candidate) await connection.addIceCandidate(candidate);
    if (!description) return;
    const { type, sdp, round } = description;
    if (type === 'answer' && round !== offers) return;
    await connection.setRemoteDescription({ type, sdp });
    if (type === 'offer') await describe('answer', round);
  }

  connection.addEventListener('connectionstatechange', () => onState(connection.connectionState));
  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    send({ candidate: { candidate, sdpMid, sdpMLineIndex } });
  });

  return {
    negotiate: (iceServers, offering) =>
      inTurn(async () => {
        connection.setConfiguration(configurationFor(iceServers));
        if (offering) await describe('offer', ++offers);
      }),
    take: (signal) => inTurn(() => take(signal)),
    close: () => connection.close(),
  };
}
