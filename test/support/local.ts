import { keyedHash } from '@goodcheck/api/lib/accounts/keyed-hash';
import { isIn } from '@goodcheck/client/messages/drafts';
import { rowsOf, type Row } from '@goodcheck/client/messages/rows';
import type { ClientPorts } from '@goodcheck/client/ports';
import type { Session } from '@goodcheck/contracts/accounts';
import type { Papers } from '@goodcheck/contracts/passes';
import { createSigner } from '@goodcheck/rules/passes';
import { RTCPeerConnection as NodePeerConnection } from 'node-datachannel/polyfill';
import { createMemoryStorage } from '../fakes/storage';
import { openDevice, type Device } from './device';
import { shownOn } from './messages';
import type { TestServer } from './server';
import { until } from './until';

/** Real WebRTC, from this one address. */
export const webRtcOn =
  (bindAddress: string): ClientPorts['createPeerConnection'] =>
  (configuration) => {
    const bound = { ...configuration, bindAddress };
    return new NodePeerConnection(bound) as unknown as RTCPeerConnection;
  };

/** What a device has stored once it has been online on a hub. With it, one can start with no server. */
export async function visitHub(serverUrl: string, as: Session, hubId: string) {
  const [storage, secrets] = [createMemoryStorage(), createMemoryStorage()];
  const device = await openDevice(serverUrl, { as, hubId, storage, secrets });
  await until(
    () =>
      storage.items.has('private/papers') &&
      storage.items.get('private/queries')?.includes('"channels"'),
  );
  device.close();
  return { storage, secrets };
}

/** Turns a device's stored papers into those of release 0.1.0, which say nothing of sessions. */
export function stripSessions({ ctx }: TestServer, items: Map<string, string>, hubId: string) {
  const { sign } = createSigner(keyedHash(ctx, 'passes').toString('hex'));
  const saved = JSON.parse(items.get('private/papers') ?? '') as { byHub: Record<string, Papers> };
  const papers = saved.byHub[hubId];
  if (!papers) throw new Error('The device has no papers for that hub');
  for (const kind of ['pass', 'roster'] as const) {
    const content = JSON.parse(papers[kind].text) as object;
    papers[kind] = sign({ ...content, sessionNumber: undefined, sessions: undefined });
  }
  items.set('private/papers', JSON.stringify(saved));
}

export const modeOf = ({ station }: Device) => station.link.state.getState().mode;
export const peersOf = ({ station }: Device) => station.peers.state.getState().inReach;

/** A thread as its screen shows it. */
export function rowsOn(device: Device, threadId: string): Row[] {
  const { messages, liveHub, userId } = device.station;
  const here = isIn({ hubId: liveHub.state.getState().hubId ?? '', threadId });
  const { queue } = messages.outbox.state.getState();
  const nearby = messages.nearby.getState().messages;
  return rowsOf(shownOn(device, threadId), queue.filter(here), { userId }, nearby.filter(here));
}
