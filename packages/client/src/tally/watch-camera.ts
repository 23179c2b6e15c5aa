import { Refusal } from '@goodcheck/contracts/refusals';
import type { TallyStatus } from '@goodcheck/contracts/tally';
import { every, type Cancel, type Clock } from '@goodcheck/rules/clock';
import { keepConnected } from '../bluetooth/keep-connected';
import type { Bluetooth, Gatt } from '../bluetooth/port';
import { blackmagic } from './blackmagic';
import { gopro } from './gopro';
import type { Write } from './protocol';
import { sony } from './sony';

export const cameraFamilies = [blackmagic, gopro, sony];

export interface CameraReading {
  connected: boolean;
  status: TallyStatus;
}

function speakTo(gatt: Gatt) {
  const protocol = cameraFamilies.find(({ service }) => gatt.services.includes(service));
  if (!protocol) {
    throw new Refusal(
      'invalid',
      'That device sends no tally. Turn on its Bluetooth remote control.',
    );
  }
  const send = async (write?: Write) => {
    if (write) await gatt.write(protocol.service, write.characteristic, write.bytes);
  };
  return { ...protocol, send };
}

/** Bonds with a camera. The system asks for its PIN, if it shows one. */
export async function pairCamera(bluetooth: Bluetooth, deviceId: string): Promise<void> {
  let gatt: Gatt | undefined;
  try {
    gatt = await bluetooth.connect(deviceId, () => undefined);
    const { service, reports, pairing, send } = speakTo(gatt);
    await gatt.bond?.();
    await send(pairing);
    await gatt.subscribe(service, reports, () => undefined);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('unreachable', 'The camera did not pair. Open its pairing screen and retry.');
  } finally {
    gatt?.close();
  }
}

/** Follows a paired camera until cancelled. Without a link to it, its status is unknown. */
export function watchCamera(
  ports: { bluetooth: Bluetooth; clock: Clock },
  deviceId: string,
  onReading: (reading: CameraReading) => void,
): Cancel {
  let stopKeepAlive: Cancel | undefined;
  return keepConnected(ports, deviceId, {
    async onOpen(gatt) {
      const { service, reports, greeting, keepAlive, createReader, send } = speakTo(gatt);
      const read = createReader();
      onReading({ connected: true, status: 'unknown' });
      // A write fails when the link is going, and that loss is reported by itself.
      stopKeepAlive =
        keepAlive &&
        every(ports.clock, keepAlive.everyMs, () => void send(keepAlive).catch(() => undefined));
      await gatt.subscribe(service, reports, (packet) => {
        const recording = read(packet);
        if (recording === undefined) return;
        onReading({ connected: true, status: recording ? 'recording' : 'standby' });
      });
      await send(greeting);
    },
    onClosed() {
      stopKeepAlive?.();
      onReading({ connected: false, status: 'unknown' });
    },
  });
}
