import {
  createLateCheck,
  captureMsOf,
  isFrame,
  LATE_MS,
  transmissionOf,
  type IsLate,
} from '@goodcheck/contracts/frame';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { SECOND, type Clock } from '@goodcheck/rules/clock';
import type { PlayerCommand } from './player';
import type { VoiceCommand } from './ports';

/** Between peers, frames can overtake the news of their floor. They wait this long for it. */
const STRAY_MS = 500;
const MAX_STRAYS = 100;
const FORGET_MS = 10 * SECOND;

type Mix = Omit<Extract<VoiceCommand, { type: 'mix' }>, 'type'>;

interface Route {
  channelId: string;
  allCall: boolean;
  isLate: IsLate;
  closesAt: number;
}

export interface FrameGate {
  floor: (state: ServerEvent<'floor.state'>) => void;
  frame: (frame: Uint8Array) => void;
  mix: (mix: Mix) => void;
}

/** Decides which frames reach the player, and how loud: the timely ones of a floor's holder. */
export function createFrameGate(clock: Clock, play: (command: PlayerCommand) => void): FrameGate {
  const routes = new Map<number, Route>();
  const strays: { frame: Uint8Array; at: number }[] = [];
  let volumes: Mix = { channels: {}, allCall: 0 };

  const gainOf = (route: Route) =>
    route.allCall ? volumes.allCall : (volumes.channels[route.channelId] ?? 0);

  function take(frame: Uint8Array, at: number) {
    const route = routes.get(transmissionOf(frame));
    if (!route || at >= route.closesAt) {
      if (strays.push({ frame, at }) > MAX_STRAYS) strays.shift();
    } else if (!route.isLate(captureMsOf(frame), at) && gainOf(route) > 0) {
      play({ type: 'frame', frame, gain: gainOf(route) });
    }
  }

  return {
    floor({ channelId, talkerId, transmission, allCall = false }) {
      const now = clock.now();
      const taken = talkerId !== null && transmission !== undefined;
      // A release can overtake the last frames too, but two talkers never share a channel.
      const closesAt = taken ? now : now + LATE_MS;
      for (const [known, route] of routes) {
        if (route.channelId === channelId) route.closesAt = Math.min(route.closesAt, closesAt);
        if (now - route.closesAt > FORGET_MS) routes.delete(known);
      }
      if (!taken) return;
      const isLate = routes.get(transmission)?.isLate ?? createLateCheck();
      routes.set(transmission, { channelId, allCall, isLate, closesAt: Infinity });
      for (const { frame, at } of strays.splice(0)) if (now - at <= STRAY_MS) take(frame, at);
    },
    frame(frame) {
      if (isFrame(frame)) take(frame, clock.now());
    },
    mix(mix) {
      volumes = mix;
      for (const [transmission, route] of routes) {
        play({ type: 'gain', transmission, gain: gainOf(route) });
      }
    },
  };
}
