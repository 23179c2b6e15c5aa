import net from 'node:net';
import type { Neighbour } from '@goodcheck/client/local/ports';
import { readFrame } from '@goodcheck/contracts/frame';
import { createLan } from '@goodcheck/mobile/platform/network/lan';
import { createMemoryStorage } from '../../fakes/storage';
import { onWifi } from '../../fakes/wifi';
import { openDevice } from '../../support/device';
import { modeOf, peersOf, rowsOn, webRtcOn } from '../../support/local';
import { createNodeMdns } from './mdns';

// One host of the test network: the real client on the phones' LAN adapter, started from storage.
const [address = '', given = ''] = process.argv.slice(2);
const { serverUrl, items, hz } = JSON.parse(given) as {
  serverUrl: string;
  items: [string, string][];
  hz: number;
};
const storage = createMemoryStorage();
for (const [key, value] of items) storage.items.set(key, value);

const found: Neighbour[] = [];
const packets: string[] = [];
function createMdns() {
  const mdns = createNodeMdns(`host-${process.pid}.local`);
  mdns.on('resolved', ({ ipv4: [at = ''], ...service }) => found.push({ ...service, address: at }));
  return mdns;
}
const lan = createLan(net, createMdns, null);
const device = await openDevice(serverUrl, {
  storage,
  secrets: storage,
  lan,
  onNetwork: onWifi,
  createPeerConnection: webRtcOn(address),
});
const { radio, messages } = device.station;
const { id: threadId = '', hubId = '' } = radio.state.getState().channel ?? {};
device.audio.microphone.hum(hz);
device.ports.transceiver.onReport((report) => {
  const frame = report.type === 'frame' && readFrame(report.frame);
  if (frame) packets.push(Buffer.from(frame.packet).toString('hex'));
});

let hungUpOn = 0;
const orders = {
  press: radio.press,
  release: radio.release,
  forget: device.audio.speaker.forget,
  write: (text: string) => messages.outbox.send({ hubId, threadId, direct: false, text }),
  async sendJunk(junk: string) {
    for (const neighbour of found.filter((each) => each.address !== address)) {
      const socket = await lan.connect(neighbour);
      socket.on('data', () => process.exit(1));
      socket.on('close', () => hungUpOn++);
      socket.write(junk);
    }
  },
};
process.on('message', ([order, text]: [keyof typeof orders, string]) => void orders[order](text));
process.on('disconnect', () => process.exit());

setInterval(() => {
  process.send?.({
    mode: modeOf(device),
    found: found.length,
    peers: peersOf(device).length,
    talker: radio.traffic.getState()[threadId]?.talker?.name ?? null,
    heard: device.audio.speaker.heard(hz),
    texts: rowsOn(device, threadId).map(({ text }) => text),
    packets,
    hungUpOn,
  });
}, 200);
