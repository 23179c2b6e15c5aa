import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { createAlarm } from '@goodcheck/rules/clock';
import type { SocketCommand, SocketReport } from '../voice/ports';
import { createSocketKeeper, type SocketKeeper, type SocketKeeperOptions } from './socket-keeper';
import { createSpareNeed, type Path } from './spare-need';

/**
 * TCP holds everything behind a lost packet for a round trip. On a link that loses them, a spare
 * socket carries each frame again, both ways, since two are seldom held at once. It carries no news.
 */
export function createSocketPair(options: SocketKeeperOptions): SocketKeeper {
  const { clock } = options;
  const need = createSpareNeed();
  const expiry = createAlarm(clock);
  let target: Extract<SocketCommand, { type: 'connect' }> | undefined;
  /** The main socket, while it is up. */
  let seat: { id: string; busy: boolean; tune?: ClientEvent<'tune'> } | undefined;
  let doubled = false;
  let onAir = false;

  function review() {
    const leftMs = need.until() - clock.now();
    // A talker cannot tell how its frames arrive, so it keeps the spare that it has.
    const wanted = seat?.busy === false && (leftMs > 0 || (doubled && onAir));
    if (wanted && leftMs > 0) expiry.set(leftMs, review);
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
    else if (news.event.type === 'ready') seat = { id: news.event.connectionId, busy: false };
    else if (news.event.type === 'relay.pace' && seat) seat.busy = news.event.packetMs > 10;
    review();
    options.report(news);
  }

  function onSpare(news: SocketReport) {
    if (news.type === 'event' && news.event.type === 'ready') tuneSpare();
  }

  const hearBy = (path: Path) => (frame: Uint8Array) => {
    options.onFrame(frame);
    const before = need.until();
    need.hear(frame, path, clock.now());
    if (need.until() !== before) review();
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
      main.sendFrame(frame);
      spare.sendFrame(frame);
    },
    setOnAir(keyed) {
      onAir = keyed;
      main.setOnAir(keyed);
      review();
    },
  };
}
