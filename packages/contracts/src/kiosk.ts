import { z } from 'zod';
import { deviceName, displayName, session } from './accounts';
import { done, endpoint } from './endpoint';
import { byId, clientId } from './fields';

/** Checked on the device alone. The server never sees it. */
export const kioskPin = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\s/g, ''))
  .regex(/^\d{4,8}$/, 'Enter 4 to 8 digits.');

export const createKiosk = endpoint({
  method: 'POST',
  path: '/hubs/:id/kiosks',
  summary: 'Add a shared device to a hub, and get its session. It takes a seat',
  params: byId,
  body: z.object({ clientId, name: displayName, deviceName: deviceName.optional() }),
  response: session,
});

export const endKiosk = endpoint({
  method: 'DELETE',
  path: '/kiosk',
  summary: 'End the calling shared device, and free its seat',
  response: done,
});
