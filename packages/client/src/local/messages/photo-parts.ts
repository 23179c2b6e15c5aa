import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { byType } from '../../core/signal';
import type { Base } from '../../station/base';
import { perPeer, type Peer, type Peers } from '../peers';

/** A receiver asks for one part at a time, so that speech never queues behind more than this. */
const PART_BYTES = 8 * 1024;
/** Between parts, to all peers together: at most 2 MB a second, or 200 kB while anyone talks. */
const PAUSE_MS = { quiet: 4, talking: 40 };

export function servePhotos(
  base: Base,
  peers: Peers,
  photoFor: (peer: Peer, clientId: string) => Promise<ArrayBuffer | undefined>,
): void {
  const { clock, transceiver } = base.ports;
  const asked = new Map<Peer, { clientId: string; from: number }>();
  const pause = createAlarm(clock);
  let serving = false;
  let speechAt = -Infinity;
  const noteSpeech = () => (speechAt = clock.now());

  async function serveNext() {
    const [next] = asked;
    serving = next !== undefined;
    if (!next) return;
    const [peer, { clientId, from }] = next;
    asked.delete(peer);
    const photo = await photoFor(peer, clientId);
    const part = photo?.slice(from, from + PART_BYTES);
    peer.send(part?.byteLength ? new Uint8Array(part) : { type: 'photo.gone' });
    pause.set(
      PAUSE_MS[clock.now() - speechAt < SECOND ? 'talking' : 'quiet'],
      () => void serveNext(),
    );
  }

  base.onStop(
    pause.clear,
    peers.on('floor.request', noteSpeech),
    byType(transceiver.onReport)('frame', noteSpeech),
    peers.on('photo.next', ({ peer, clientId, from }) => {
      asked.set(peer, { clientId, from });
      if (!serving) void serveNext();
    }),
  );
}

interface Wanted {
  bytes: number;
  onPhoto: (jpeg: ArrayBuffer) => void;
}

/** Gives the function that fetches a photo. Each peer's come one after another. */
export function fetchPhotos(
  base: Base,
  peers: Peers,
): (peer: Peer, clientId: string, wanted: Wanted) => void {
  const lines = perPeer(
    () => new Map<string, Wanted & { from: number; jpeg?: Uint8Array<ArrayBuffer> }>(),
  );

  function askNext(peer: Peer) {
    const [first] = lines(peer);
    if (first) peer.send({ type: 'photo.next', clientId: first[0], from: first[1].from });
  }

  function take(peer: Peer, part?: Uint8Array) {
    const [first] = lines(peer);
    if (!first) return;
    const [clientId, photo] = first;
    const jpeg = (photo.jpeg ??= new Uint8Array(photo.bytes));
    const fits = part !== undefined && photo.from + part.length <= photo.bytes;
    if (fits) {
      jpeg.set(part, photo.from);
      photo.from += part.length;
    }
    if (!fits || photo.from === photo.bytes) lines(peer).delete(clientId);
    if (photo.from === photo.bytes) photo.onPhoto(jpeg.buffer);
    askNext(peer);
  }

  base.onStop(
    peers.on('photo.part', ({ peer, bytes }) => take(peer, bytes)),
    peers.on('photo.gone', ({ peer }) => take(peer)),
  );

  return (peer, clientId, wanted) => {
    if (lines(peer).has(clientId)) return;
    if (lines(peer).set(clientId, { ...wanted, from: 0 }).size === 1) askNext(peer);
  };
}
