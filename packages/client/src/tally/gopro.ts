import { fullUuid } from '../bluetooth/port';
import type { CameraProtocol } from './protocol';

const REGISTER = 0x53;
const PUSH = 0x93;
const ENCODING = 0x0a;
const CONTINUATION = 0x80;

const characteristic = (id: string) => `b5f9${id}-aa8d-11e3-9046-0002a5d5c51b`;

/** The top bits of a first packet say whether its length takes 5, 13 or 16 bits. */
function readHeader([first = 0, second = 0, third = 0]: Uint8Array) {
  return [
    { skip: 1, length: first },
    { skip: 2, length: ((first & 0x1f) << 8) | second },
    { skip: 3, length: (second << 8) | third },
  ][first >> 5];
}

/** A message is its kind, a result, then entries of id, length and value. */
function readMessage([kind, result, ...entries]: number[]) {
  if ((kind !== REGISTER && kind !== PUSH) || result !== 0) return undefined;
  for (let at = 0; at < entries.length; at += 2 + (entries[at + 1] ?? 0)) {
    const [id, length, value = -1] = entries.slice(at, at + 3);
    if (id === ENCODING && length === 1) return [false, true][value];
  }
  return undefined;
}

function createReader() {
  let message: { length: number; bytes: number[] } | undefined;
  return (packet: Uint8Array) => {
    if ((packet[0] ?? 0) & CONTINUATION) {
      message?.bytes.push(...packet.subarray(1));
    } else {
      const header = readHeader(packet);
      message = header && { length: header.length, bytes: [...packet.subarray(header.skip)] };
    }
    if (!message || message.bytes.length < message.length) return undefined;
    const { length, bytes } = message;
    message = undefined;
    return bytes.length === length ? readMessage(bytes) : undefined;
  };
}

export const gopro: CameraProtocol = {
  service: fullUuid('fea6'),
  reports: characteristic('0077'),
  greeting: { characteristic: characteristic('0076'), bytes: [0x02, REGISTER, ENCODING] },
  keepAlive: {
    characteristic: characteristic('0074'),
    bytes: [0x03, 0x5b, 0x01, 0x42],
    everyMs: 3000,
  },
  createReader,
};
