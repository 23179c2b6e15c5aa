import { openDevice, type Device } from './device';

/** Closes the app and opens it again, with what it had stored. */
export function restarted(device: Device): Promise<Device> {
  const { serverUrl, storage, secrets, photoFiles, clock } = device.ports;
  device.close();
  return openDevice(serverUrl, { storage, secrets, photoFiles, clock });
}
