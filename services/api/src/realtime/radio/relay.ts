import {
  captureMsOf,
  createLateCheck,
  isFrame,
  sequenceOf,
  transmissionOf,
  type IsLate,
} from '@goodcheck/contracts/frame';
import type { Cancel } from '@goodcheck/rules/clock';
import { isHeardOn, type Hold } from '@goodcheck/rules/floor';
import type { Context } from '../../context';
import type { Connection } from '../connection';
import type { RoomState } from '../room';
import { watchUplink } from './uplink';

/** Frames may come out of order by up to this many. */
const REMEMBERED = 256;

/** Carries the frames of a hub's floor holders to the devices here, and to and from other servers. */
export interface Relay {
  follow: (holds: Hold[]) => void;
  /** False if it is not a frame of a floor that this device holds. */
  transmit: (from: Connection, frame: Buffer, arrivedAt: number) => boolean;
  close: Cancel;
}

interface Stream {
  hold: Hold;
  isLate: IsLate;
  /** The sequences lately passed on. A spare socket brings them again, and so does the bus. */
  passed: number[];
  /** Frames that came in together leave in one write, which is how a loaded server catches up. */
  waiting: Buffer[];
}

/** `talkerOf` gives a holder's main socket, if it is on this server. */
export async function openRelay(
  { bus, clock, metrics }: Context,
  room: RoomState,
  talkerOf: (hold: Hold) => Connection | undefined,
): Promise<Relay> {
  const topic = `voice:${room.hubId}`;
  let streams: Stream[] = [];

  const streamOf = (transmission: number) =>
    streams.find(({ hold }) => hold.transmission === transmission);

  function flush({ hold, waiting }: Stream) {
    if (waiting.length === 0) return;
    const frames = waiting.splice(0);
    const now = clock.now();
    let sent = 0;
    for (const { deviceId, hears, wire } of room.connections) {
      if (deviceId === hold.deviceId || !isHeardOn(hold, hears)) continue;
      if (wire.sendFrames(frames, now)) sent += frames.length;
      else metrics.framesSkipped.inc(frames.length);
    }
    metrics.framesSent.inc(sent);
  }

  function take(stream: Stream, frame: Buffer, now: number, from?: Connection) {
    const { hold, passed, waiting } = stream;
    const talker = talkerOf(hold);
    if (talker) watchUplink(talker, frame, from === talker ? 'main' : 'spare', now);
    const sequence = sequenceOf(frame);
    if (sequence <= (passed[sequence % REMEMBERED] ?? -1)) return;
    if (from && stream.isLate(captureMsOf(frame), now)) {
      metrics.framesLate.inc();
      return;
    }
    passed[sequence % REMEMBERED] = sequence;
    if (from && room.spread) bus.publish(topic, frame);
    if (waiting.push(frame) === 1) process.nextTick(flush, stream);
  }

  return {
    follow(holds) {
      streams.forEach(flush);
      streams = holds.map((hold) => {
        const known = streamOf(hold.transmission);
        return known?.hold.deviceId === hold.deviceId
          ? { ...known, hold }
          : { hold, isLate: createLateCheck(), passed: [], waiting: [] };
      });
    },
    transmit(from, frame, arrivedAt) {
      const stream = isFrame(frame) ? streamOf(transmissionOf(frame)) : undefined;
      const { isSpare, deviceId, caller } = from;
      if (stream?.hold.deviceId !== deviceId || stream.hold.userId !== caller.userId) return false;
      // A spare that overtook the frames which waited for the floor would make them look late.
      if (!isSpare || stream.passed.length > 0) take(stream, frame, arrivedAt, from);
      return true;
    },
    close: await bus.subscribe(topic, (frame) => {
      const stream = streamOf(transmissionOf(frame));
      if (stream) take(stream, frame, clock.now());
    }),
  };
}
