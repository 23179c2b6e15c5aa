import { randomBytes, randomUUID } from 'node:crypto';
import { openClient } from '@goodcheck/client/client';
import { createSignal } from '@goodcheck/client/core/signal';
import type { ClientPorts } from '@goodcheck/client/ports';
import { createSocketPush } from '@goodcheck/client/push/push-service';
import type { Tone } from '@goodcheck/client/voice/ports';
import type { Session } from '@goodcheck/contracts/accounts';
import { systemClock } from '@goodcheck/rules/clock';
import { createNodeAudio } from '../fakes/audio';
import { createFakeCallMedia } from '../fakes/call-media';
import { createFakeNotifier } from '../fakes/notifier';
import { createFakePeerConnection } from '../fakes/peer-connection';
import { createMemoryPhotoFiles } from '../fakes/photo-files';
import { createMemoryStorage } from '../fakes/storage';
import { until } from './until';

interface DeviceOptions extends Partial<ClientPorts> {
  /** Signs in. Leave it out to restart a device from its `storage` and `secrets`. */
  as?: Session;
  hubId?: string;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The real client, running in Node. Any port can be replaced. */
export async function openDevice(serverUrl: string, { as, hubId, ...replaced }: DeviceOptions) {
  const clock = replaced.clock ?? systemClock;
  const audio = await createNodeAudio(clock);
  const foreground = createSignal<boolean>();
  let inFront = true;
  const vibrations: number[][] = [];
  const chimes: Tone[] = [];
  const notifier = createFakeNotifier();
  const callMedia = createFakeCallMedia();
  const ports: ClientPorts = {
    serverUrl,
    deviceName: 'Test device',
    clock,
    newId: randomUUID,
    randomBytes,
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    photoFiles: createMemoryPhotoFiles(),
    isInFront: () => inFront,
    onForeground: foreground.listen,
    vibrate: (pattern) => vibrations.push(pattern),
    transceiver: audio.transceiver,
    sound: audio.sound,
    chime: (tone) => chimes.push(tone),
    push: createSocketPush(),
    callMedia,
    notifier,
    createPeerConnection: createFakePeerConnection,
    onNetwork: () => () => undefined,
    keys: { builtIn: [], claim: () => undefined, onKey: () => () => undefined },
    ...replaced,
  };
  ports.onForeground((front) => (inFront = front));

  const client = await openClient(ports);
  if (as) await client.signIn({ token: as.token, user: as.user });
  const { station } = client.state.getState();
  if (!station) throw new Error('The device has no session');
  if (hubId) station.liveHub.open(hubId);

  return {
    client,
    station,
    ports,
    audio,
    vibrations,
    chimes,
    callMedia,
    notifier,
    setForeground: foreground.emit,
    /** Resolves once the socket is up and the live hub is known. */
    online: () =>
      until(
        () =>
          station.link.state.getState().mode === 'cloud' && station.liveHub.state.getState().hub,
      ),
    close: client.close,
  };
}
