import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { every, type Cancel } from '@goodcheck/rules/clock';
import {
  isHeardOn,
  releaseFloor,
  renewFloors,
  requestFloor,
  reviewFloors,
  type Hold,
  type Press,
  type Ruling,
} from '@goodcheck/rules/floor';
import type { Context } from '../../context';
import { shareValue } from '../../lib/bus/shared-value';
import type { Connection } from '../connection';
import type { RoomState } from '../room';
import { brief } from './briefing';
import { openRelay } from './relay';

const REVIEW_MS = 200;

/** A hub's floors, which all servers share, and what the devices here are told of them. */
export interface Air {
  /** Resolves once the press is decided, so that the frames behind it can go. */
  request: (press: Press) => Promise<void>;
  release: (deviceId: string, only?: ClientEvent<'floor.release'>) => Promise<void>;
  transmit: (from: Connection, frame: Buffer, arrivedAt: number) => void;
  acknowledge: (listener: Connection, transmission: number) => void;
  brief: (connection: Connection) => void;
  /** Applies a new roster or plan. */
  enforce: () => void;
  /** Whether a device is talking, or being sent speech. */
  engages: (connection: Connection) => boolean;
}

/** What only the talker's own server knows about a hold. */
interface Talk {
  connection: Connection;
  transmission: number;
  heardBy: Set<string>;
}

type Receipt = [transmission: number, userId: string];

const numbersOf = (holds: Hold[]) => holds.map(({ transmission }) => transmission).join();

/** What must be undone to close it goes on `undo`, even if this fails. */
export async function openAir(ctx: Context, room: RoomState, undo: Cancel[]): Promise<Air> {
  const { bus, clock } = ctx;
  const talks = new Map<string, Talk>();
  const relay = await openRelay(ctx, room, ({ deviceId }) => talks.get(deviceId)?.connection);
  undo.push(relay.close);
  const receiptTopic = `receipts:${room.hubId}`;
  const spokeSinceReview = new Set<string>();
  let holds: Hold[] = [];
  let stopReviews: Cancel | undefined;

  const holdOf = (transmission: number) => holds.find((hold) => hold.transmission === transmission);
  const briefDevice = (device: Connection) =>
    brief(device, room, holds, talks.get(device.id)?.heardBy);

  function apply(ruling: Ruling) {
    const changed = ruling.verdicts.length > 0 || numbersOf(ruling.holds) !== numbersOf(holds);
    holds = ruling.holds;
    if (!changed) return;

    relay.follow(holds);
    for (const { deviceId, event } of ruling.verdicts) {
      const { type, transmission } = event;
      const talk = talks.get(deviceId);
      const connection =
        talk?.connection ?? [...room.connections].find(({ id }) => id === deviceId);
      connection?.send(event);
      if (connection && type === 'floor.granted' && talk?.transmission !== transmission)
        talks.set(deviceId, { connection, transmission, heardBy: new Set() });
    }
    for (const [deviceId, { transmission }] of talks)
      if (holdOf(transmission)?.deviceId !== deviceId) talks.delete(deviceId);
    room.connections.forEach(briefDevice);
    if (holds.length > 0) stopReviews ??= every(clock, REVIEW_MS, review);
  }

  /** Every server reviews every hold, so one whose own server has died falls silent and is freed. */
  function review() {
    if (holds.length === 0) {
      stopReviews?.();
      stopReviews = undefined;
    }
    const speakers = [...spokeSinceReview];
    spokeSinceReview.clear();
    const judge = (held: Hold[]) =>
      reviewFloors(renewFloors(held, speakers, clock.now()), room.roster, clock.now());
    if (speakers.length > 0 || judge(holds).verdicts.length > 0)
      floors
        .update((latest) => judge(latest.holds))
        .catch((err: unknown) => ctx.log.debug({ err }, 'Floors could not be reviewed'));
  }

  function countReceipt(message: Buffer) {
    const [transmission, userId] = JSON.parse(message.toString()) as Receipt;
    const talk = talks.get(holdOf(transmission)?.deviceId ?? '');
    if (!talk || talk.heardBy.has(userId)) return;
    talk.heardBy.add(userId);
    briefDevice(talk.connection);
  }

  const floors = await shareValue<Ruling>(
    bus,
    `floors:${room.hubId}`,
    { holds, verdicts: [] },
    apply,
  );
  undo.push(floors.close, () => stopReviews?.());
  undo.push(await bus.subscribe(receiptTopic, countReceipt));
  // Learns of whoever is already talking on another server.
  await floors.update((latest) => ({ ...latest, verdicts: [] }));

  return {
    request: (press) =>
      floors.update((latest) => requestFloor(latest.holds, room.roster, press, clock.now())),
    async release(deviceId, only) {
      if (talks.has(deviceId))
        await floors.update((latest) => ({
          holds: releaseFloor(latest.holds, deviceId, only),
          verdicts: [],
        }));
    },
    transmit(from, frame, arrivedAt) {
      if (relay.transmit(from, frame, arrivedAt)) spokeSinceReview.add(from.deviceId);
    },
    acknowledge({ caller, hears }, transmission) {
      const hold = holdOf(transmission);
      const receipt: Receipt = [transmission, caller.userId];
      if (hold && isHeardOn(hold, hears))
        bus.publish(receiptTopic, Buffer.from(JSON.stringify(receipt)));
    },
    brief: briefDevice,
    enforce() {
      review();
      room.connections.forEach(briefDevice);
    },
    engages: ({ id, hears }) => talks.has(id) || holds.some((hold) => isHeardOn(hold, hears)),
  };
}
