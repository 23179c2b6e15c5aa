import { MAX_NEARBY_PHOTO_BYTES, type PeerEvent } from '@goodcheck/contracts/peers';
import { DAY } from '@goodcheck/rules/clock';
import { threadAccess } from '@goodcheck/rules/threads';
import type { Outbox } from '../../messages/outbox';
import type { Unsent } from '../../messages/queue';
import type { Base } from '../../station/base';
import { directPeers, perPeer, type Peers } from '../peers';
import { servePhotos } from './photo-parts';

export const fitsNearby = ({ photoBytes = 0 }: Unsent): boolean =>
  photoBytes <= MAX_NEARBY_PHOTO_BYTES;

function eventOf(message: Unsent, now: number): PeerEvent<'message.send'> {
  const { clientId, threadId, text, mentions, imageSize, photoBytes: bytes = 0 } = message;
  return {
    type: 'message.send',
    ...(message.direct ? { toUserId: threadId } : { channelId: threadId }),
    clientId,
    text,
    mentions,
    photo: imageSize && { ...imageSize, bytes },
    ageMs: Math.round(Math.min(Math.max(0, now - message.queuedAt), 30 * DAY)),
  };
}

/**
 * Hands what waits in the outbox to each peer that may read it, also to one that comes into reach
 * later. It stays in the outbox, since only its sender can give it to the server.
 */
export function runCourier(base: Base, peers: Peers, outbox: Outbox): void {
  const { clock, photoFiles } = base.ports;
  /** By `clientId`, with the photo until the peer has it: the outbox may be done with it sooner. */
  const handed = perPeer(() => new Map<string, Promise<ArrayBuffer | undefined> | null>());
  servePhotos(
    base,
    peers,
    async (peer, clientId) => (await handed(peer).get(clientId)) ?? undefined,
  );

  const readPhoto = (clientId: string) => photoFiles.read(clientId).catch(() => undefined);

  function deliver() {
    const { roster } = peers.state.getState();
    const recipients = directPeers(peers.state.getState());
    for (const message of outbox.state.getState().queue) {
      const { clientId, threadId, direct } = message;
      if (message.hubId !== roster?.hubId || message.failure || !fitsNearby(message)) continue;
      const place = { channelId: direct ? null : threadId, dmPeerIds: [base.userId, threadId] };
      let photo: Promise<ArrayBuffer | undefined> | undefined;
      for (const peer of recipients) {
        if (
          handed(peer).has(clientId) ||
          threadAccess(roster, peer.userId, place, clock.now()) === 'none'
        )
          continue;
        handed(peer).set(clientId, message.imageSize && (photo ??= readPhoto(clientId)));
        peer.send(eventOf(message, clock.now()));
      }
    }
  }

  base.onStop(
    outbox.state.subscribe(deliver),
    peers.state.subscribe(deliver),
    peers.on('message.received', ({ peer, clientId }) => {
      if (!handed(peer).has(clientId)) return;
      handed(peer).set(clientId, null);
      if (peer.userId !== base.userId) outbox.markNearby(clientId);
    }),
  );
}
