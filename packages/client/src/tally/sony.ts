import { bytesToHex } from '@noble/hashes/utils.js';
import { fullUuid } from '../bluetooth/port';
import type { CameraProtocol } from './protocol';

const RECORDING: Record<string, boolean> = { '02d520': true, '02d500': false };

/** It reports changes only, so its status is unknown until the first take starts or stops. */
export const sony: CameraProtocol = {
  service: '8000ff00-ff00-ffff-ffff-ffffffffffff',
  companyId: 0x012d,
  reports: fullUuid('ff02'),
  createReader: () => (packet) => RECORDING[bytesToHex(packet)],
};
