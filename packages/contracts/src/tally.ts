import { z } from 'zod';
import { id, name } from './fields';

/** A camera's report is repeated this often. After three are missed, its status is unknown. */
export const TALLY_REPEAT_MS = 4000;

export const cameraLabel = name(20);

const camera = z.object({
  /** Picked by the reporting device, so that it is the same camera after a reconnection. */
  cameraId: id,
  label: cameraLabel,
  /** Null also for a reader who cannot open that channel. */
  channelId: id.nullable(),
  status: z.enum(['recording', 'standby', 'unknown']),
});
export type CameraReport = z.infer<typeof camera>;
export type TallyStatus = CameraReport['status'];

export const tallyClientEvents = [
  /** A socket speaks for one camera. */
  camera.extend({ type: z.literal('tally.report') }),
  z.object({ type: z.literal('tally.unlink') }),
] as const;

export const tallyServerEvents = [
  /** Sent to the whole hub for each report, and for each linked camera after `ready`. */
  camera.extend({ type: z.literal('tally.state'), reporterId: id }),
  z.object({ type: z.literal('tally.unlinked'), reporterId: id, cameraId: id }),
] as const;
