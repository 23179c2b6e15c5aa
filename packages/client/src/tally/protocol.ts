import type { DeviceFamily } from '../bluetooth/port';

export interface Write {
  characteristic: string;
  bytes: number[];
}

/** How one maker's cameras report recording. None of its writes may change what a camera does. */
export interface CameraProtocol extends DeviceFamily {
  /** The characteristic that carries the status. */
  reports: string;
  /** Written once, while the user pairs. */
  pairing?: Write;
  /** Written on each connection, to ask for reports. */
  greeting?: Write;
  keepAlive?: Write & { everyMs: number };
  /** A reader for one connection: whether it is recording, or undefined if a packet does not say. */
  createReader: () => (packet: Uint8Array) => boolean | undefined;
}
