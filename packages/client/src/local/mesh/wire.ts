/** About 200 ms of speech. Behind more than this, a frame would be too late to be of use. */
const BACKLOG_BYTES = 1600;

export type Lane = 'sure' | 'quick';
type Data = string | Uint8Array;

const lanes: Record<Lane, RTCDataChannelInit> = {
  sure: { negotiated: true, id: 0 },
  quick: { negotiated: true, id: 1, ordered: false, maxRetransmits: 0 },
};

export interface WireListener {
  onData: (lane: Lane, data: Data) => void;
  /** `isUp` may have changed. */
  onChange: () => void;
  /** It has ended for good, other than by `close`. */
  onEnd: () => void;
}

/** One WebRTC connection with its two data channels. Each description has all its addresses in it. */
export interface Wire {
  offer: () => Promise<string>;
  answer: (offer: string) => Promise<string>;
  accept: (answer: string) => Promise<void>;
  send: (lane: Lane, data: Data) => void;
  isUp: () => boolean;
  close: () => void;
}

export function openWire(connection: RTCPeerConnection, listener: WireListener): Wire {
  const channels: Partial<Record<Lane, RTCDataChannel>> = {};
  const untilOpen: Data[] = [];

  function send(lane: Lane, data: Data) {
    const channel = channels[lane];
    if (!channel) {
      if (lane === 'sure') untilOpen.push(data);
      return;
    }
    try {
      // The overloads of `send` take each of the two, but not their union.
      if (lane === 'sure' || channel.bufferedAmount <= BACKLOG_BYTES) channel.send(data as string);
    } catch {
      // The far end has just closed it, and the event that says so is on its way.
    }
  }

  function addLane(lane: Lane) {
    const channel = connection.createDataChannel(lane, lanes[lane]);
    channel.binaryType = 'arraybuffer';
    channel.addEventListener('open', () => {
      channels[lane] = channel;
      if (lane === 'sure') for (const data of untilOpen.splice(0)) send(lane, data);
    });
    channel.addEventListener('message', ({ data }: MessageEvent<string | ArrayBuffer>) =>
      listener.onData(lane, typeof data === 'string' ? data : new Uint8Array(data)),
    );
    channel.addEventListener('close', listener.onEnd);
  }

  async function describe(step: 'createOffer' | 'createAnswer') {
    addLane('sure');
    addLane('quick');
    await connection.setLocalDescription(await connection[step]());
    await new Promise<void>((resolve) => {
      const check = () => {
        if (connection.iceGatheringState === 'complete') resolve();
      };
      connection.addEventListener('icegatheringstatechange', check);
      check();
    });
    return connection.localDescription?.sdp ?? '';
  }

  connection.addEventListener('connectionstatechange', () => {
    if (['failed', 'closed'].includes(connection.connectionState)) listener.onEnd();
    else listener.onChange();
  });

  return {
    offer: () => describe('createOffer'),
    async answer(sdp) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      return describe('createAnswer');
    },
    accept: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    send,
    isUp: () => connection.connectionState === 'connected',
    close: () => connection.close(),
  };
}
