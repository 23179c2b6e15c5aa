import { transmissionOf } from '@goodcheck/contracts/frame';
import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { createAlarm, MINUTE } from '@goodcheck/rules/clock';
import { createSpareNeed, type Path } from '@goodcheck/rules/spare-need';
import type { SocketCommand, SocketReport } from '../voice/ports';
import { createSocketKeeper, type SocketKeeper, type SocketKeeperOptions } from './socket-keeper';

/** Spares may be what made a server busy, so they return slowly: after this, and up to as long again. */
const AFTER_BUSY_MS = 2 * MINUTE;

/** The main socket and, while the link loses packets, a spare that carries each frame again. */
export function createSocketPair(options: SocketKeeperOptions): SocketKeeper {
  const { clock } = options;
  const need = createSpareNeed();
  const expiry = createAlarm(clock);
  /** Each direction is judged by the end that receives it. */
  const neededUntil = { listening: 0, talking: 0 };
  let target: Extract<SocketCommand, { type: 'connect' }> | undefined;
  /** The main socket, while it is up. */
  let seat: { id: string; spareFrom: number; tune?: ClientEvent<'tune'> } | undefined;
  let doubled = false;
  let ownTransmission: number | undefined;

  function review() {
    const leftMs = Math.max(neededUntil.listening, neededUntil.talking) - clock.now();
    const wanted = leftMs > 0 && clock.now() >= (seat?.spareFrom ?? Infinity);
    if (wanted) expiry.set(leftMs, review);
    else expiry.clear();
    if (wanted === doubled || !target) return;
    doubled = wanted;
    const hello = { ...target.hello, spareOf: seat?.id };
    spare.command(wanted ? { ...target, hello } : { type: 'disconnect' });
  }

  function tuneSpare() {
    if (seat?.tune) spare.command({ type: 'send', event: seat.tune });
  }

  function onMain(news: SocketReport) {
    if (news.type === 'down') seat = undefined;
    else if (news.event.type === 'ready') seat = { id: news.event.connectionId, spareFrom: 0 };
    else if (news.event.type === 'relay.pace' && seat)
      seat.spareFrom =
        news.event.packetMs > 10 ? Infinity : clock.now() + AFTER_BUSY_MS * (1 + Math.random());
    else if (news.event.type === 'relay.spare')
      neededUntil.talking = clock.now() + news.event.forMs;
    review();
    options.report(news);
  }

  function onSpare(news: SocketReport) {
    if (news.type === 'event' && news.event.type === 'ready') tuneSpare();
  }

  const hearBy = (path: Path) => (frame: Uint8Array) => {
    if (transmissionOf(frame) === ownTransmission) return;
    options.onFrame(frame);
    const forMs = need(frame, path, clock.now());
    if (forMs === undefined) return;
    neededUntil.listening = clock.now() + forMs;
    review();
  };

  const main = createSocketKeeper({ ...options, report: onMain, onFrame: hearBy('main') });
  const spare = createSocketKeeper({ ...options, report: onSpare, onFrame: hearBy('spare') });

  return {
    command(command) {
      main.command(command);
      if (command.type === 'connect') target = command;
      if (command.type !== 'send' || command.event.type !== 'tune' || !seat) return;
      seat.tune = command.event;
      tuneSpare();
    },
    sendFrame(frame) {
      ownTransmission = transmissionOf(frame);
      main.sendFrame(frame);
      spare.sendFrame(frame);
    },
    setOnAir: main.setOnAir,
  };
}
