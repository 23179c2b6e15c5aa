import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { CameraReport } from '@goodcheck/contracts/tally';
import { channelAccess, findMember } from '@goodcheck/rules/access';
import type { Context } from '../context';
import { sendToConnection } from '../lib/bus/announce';
import { requireRoom, type Connection } from './connection';
import type { Feature } from './feature';
import type { Room } from './room';

interface Camera {
  room: Room;
  reporterId: string;
  report: CameraReport;
  /** The sockets that have had this report. */
  told: Set<string>;
}

/** Each camera is kept by the server that its reporter is on, which tells the hub's devices anywhere. */
export function tallyFeature(ctx: Context): Feature {
  const cameras = new Map<Connection, Camera>();

  const audience = ({ seats, roster }: Room) =>
    seats.filter(({ userId }) => findMember(roster, userId));

  function tell(camera: Camera) {
    const { room, reporterId, report, told } = camera;
    const canOpen = (userId: string) =>
      channelAccess(room.roster, userId, report.channelId ?? '', ctx.clock.now()) !== 'none';
    const seats = audience(room);
    camera.told = new Set(seats.map(({ connectionId }) => connectionId));
    for (const { connectionId, userId } of seats) {
      if (told.has(connectionId)) continue;
      const channelId = canOpen(reporterId) && canOpen(userId) ? report.channelId : null;
      sendToConnection(ctx, connectionId, {
        type: 'tally.state',
        ...report,
        channelId,
        reporterId,
      });
    }
  }

  function unlink(connection: Connection) {
    const camera = cameras.get(connection);
    if (!camera) return;
    cameras.delete(connection);
    const { room, reporterId, report } = camera;
    const event: ServerEvent = { type: 'tally.unlinked', reporterId, cameraId: report.cameraId };
    for (const { connectionId } of audience(room)) sendToConnection(ctx, connectionId, event);
  }

  return {
    events: {
      async 'tally.report'(connection, { type, ...report }) {
        const { caller } = connection;
        const room = requireRoom(connection);
        await room.settled();
        if (cameras.get(connection)?.report.cameraId !== report.cameraId) unlink(connection);
        const camera = { room, reporterId: caller.userId, report, told: new Set<string>() };
        cameras.set(connection, camera);
        tell(camera);
      },
      'tally.unlink': unlink,
    },
    roomChanged({ connections }) {
      for (const connection of connections) {
        const camera = cameras.get(connection);
        if (camera) tell(camera);
      }
    },
    left(connection) {
      const camera = cameras.get(connection);
      if (!camera) return;
      cameras.delete(connection);
      tell({ ...camera, report: { ...camera.report, status: 'unknown' }, told: new Set() });
    },
  };
}
