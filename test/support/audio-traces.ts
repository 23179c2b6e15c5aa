import { randomBytes } from 'node:crypto';

/** Bytes written as text: a list of numbers, or more base64 than a signed roster of two takes. */
export const ENCODED_BYTES = /(\d+[,":]+){50}|[\w+/-]{2000}/;

/** ASCII, so that it is the same when taken for text. */
const mark = Buffer.from(randomBytes(5).toString('hex'));
const forms = [
  mark,
  mark.toString('hex'),
  mark.toString('hex').replace(/..\B/g, '$& '),
  mark.join(),
  mark.toString('base64', 0, 9),
];

/** The mark, at each of base64's three offsets, then noise that no compression can shrink. */
export const markedPacket = (): Buffer => Buffer.concat([mark, mark, mark, randomBytes(30)]);

/** Whether a marked packet is in `bytes`: as it is, in hex, as a list of numbers or in base64. */
export const holdsMarkedPacket = (bytes: Uint8Array): boolean =>
  forms.some((form) => Buffer.from(bytes).includes(form));
