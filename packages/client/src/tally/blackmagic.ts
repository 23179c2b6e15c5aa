import type { CameraProtocol } from './protocol';

const HEADER_BYTES = 4;
/** Command, reserved; then media, transport mode, 8-bit values, status report. */
const TRANSPORT_REPORT = [0, 0, 10, 1, 1, 2];
/** By transport mode: preview, playback, record. */
const RECORDING = [false, false, true];

/** A packet holds one or more messages, each but the last padded to a multiple of four bytes. */
function read(packet: Uint8Array) {
  let recording: boolean | undefined;
  for (let at = 0; at < packet.length;) {
    const size = HEADER_BYTES + (packet[at + 1] ?? 0);
    const message = packet.subarray(at, at + size);
    if (message.length === size && TRANSPORT_REPORT.every((byte, i) => message[2 + i] === byte)) {
      recording = RECORDING[message[8] ?? -1] ?? recording;
    }
    at += Math.ceil(size / 4) * 4;
  }
  return recording;
}

export const blackmagic: CameraProtocol = {
  service: '291d567a-6d75-11e6-8b77-86f30ca893d3',
  reports: 'b864e140-76a0-416a-bf30-5876504537d9',
  // This makes the camera show its PIN. It would also wake a sleeping one, so it is never repeated.
  pairing: { characteristic: '7fe8691d-95dc-4fc5-8abd-ca74339b51b9', bytes: [0x01] },
  createReader: () => read,
};
