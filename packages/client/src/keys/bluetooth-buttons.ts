import type { Cancel, Clock } from '@goodcheck/rules/clock';
import { keepConnected } from '../bluetooth/keep-connected';
import { fullUuid, type Bluetooth, type DeviceFamily } from '../bluetooth/port';
import type { KeySignal } from './port';

interface ButtonFamily extends DeviceFamily {
  reports: string;
  /** Whether the talk key is down, or undefined if the packet does not say. */
  read: (packet: Uint8Array) => boolean | undefined;
}

export const buttonFamilies: ButtonFamily[] = [
  // Pryme PTT-Z, and other buttons built on the HM-10 module.
  {
    service: fullUuid('ffe0'),
    reports: fullUuid('ffe1'),
    read: ([state = -1]) => [false, true][state],
  },
  // AINA. The other bits are its other keys and a heartbeat.
  {
    service: '127face1-cb21-11e5-93d0-0002a5d5c51b',
    reports: '127fbeef-cb21-11e5-93d0-0002a5d5c51b',
    read: ([keys]) => (keys === undefined ? undefined : (keys & 1) === 1),
  },
];

export const buttonCode = (deviceId: string): string => `bluetooth:${deviceId}`;

/** Follows a Bluetooth LE talk button until cancelled. */
export function watchButton(
  ports: { bluetooth: Bluetooth; clock: Clock },
  deviceId: string,
  { onKey, onLink }: { onKey: (signal: KeySignal) => void; onLink: (up: boolean) => void },
): Cancel {
  let held = false;
  function set(down = held) {
    if (down === held) return;
    held = down;
    onKey({ code: buttonCode(deviceId), name: 'Bluetooth button', kind: 'dedicated', down });
  }

  return keepConnected(ports, deviceId, {
    async onOpen(gatt) {
      const family = buttonFamilies.find(({ service }) => gatt.services.includes(service));
      if (!family) throw new Error('The device has no talk button');
      await gatt.subscribe(family.service, family.reports, (packet) => set(family.read(packet)));
      onLink(true);
    },
    onClosed() {
      set(false);
      onLink(false);
    },
  });
}
