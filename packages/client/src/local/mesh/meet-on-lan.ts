import { createAlarm, MINUTE, SECOND, type Cancel } from '@goodcheck/rules/clock';
import { tagOf } from '@goodcheck/rules/passes';
import type { Store } from '../../core/store';
import type { Base } from '../../station/base';
import type { PeersState } from '../peers';
import type { Lan, Neighbour } from '../ports';
import type { Handshake } from './handshake';
import { createDoor, sendOffer } from './tcp-exchange';

const ID_LENGTH = 36;
/** The lower id dials first. The other does too after this, in case multicast went only one way. */
const HEAD_START_MS = 2 * SECOND;
const REDIAL_MS = { first: 5 * SECOND, last: MINUTE };

/** It changes with each start, and only someone who knows the hub's id can tell whose it is. */
const nameOf = (hubId: string, deviceId: string) => `${deviceId}-${tagOf(hubId, deviceId)}`;

function lookForCrew(
  { ports: { clock } }: Base,
  lan: Lan,
  handshake: Handshake,
  hubId: string,
): Cancel {
  const door = createDoor(clock, handshake.answer);
  const pursued = new Map<string, Cancel>();

  function keepDialling(deviceId: string, neighbour: Neighbour): Cancel {
    const alarm = createAlarm(clock);
    function dial(waitMs: number) {
      void handshake.dial(deviceId, async (offer) =>
        sendOffer(clock, await lan.connect(neighbour), offer),
      );
      const nextMs = handshake.isLinked(deviceId) ? REDIAL_MS.first : waitMs;
      alarm.set(nextMs, () => dial(Math.min(2 * nextMs, REDIAL_MS.last)));
    }
    alarm.set(handshake.deviceId < deviceId ? 0 : HEAD_START_MS, () => dial(REDIAL_MS.first));
    return alarm.clear;
  }

  function onLost(name: string) {
    pursued.get(name.slice(0, ID_LENGTH))?.();
    pursued.delete(name.slice(0, ID_LENGTH));
  }

  const close = lan.open(nameOf(hubId, handshake.deviceId), {
    onSocket: (socket) => void door.receive(socket),
    onFound(neighbour) {
      const deviceId = neighbour.name.slice(0, ID_LENGTH);
      // mDNS adds a number to a name that it believes is taken.
      if (!neighbour.name.startsWith(nameOf(hubId, deviceId))) return;
      onLost(neighbour.name);
      pursued.set(deviceId, keepDialling(deviceId, neighbour));
    },
    onLost,
  });
  return () => [close, door.close, ...pursued.values()].forEach((cancel) => cancel());
}

/** Finds the live hub's other phones by mDNS, with or without a server, and on a hotspot too. */
export function meetOnLan(
  base: Base,
  lan: Lan,
  handshake: Handshake,
  state: Store<PeersState>,
): void {
  let stop: Cancel | undefined;
  let onWifi: boolean | undefined;

  function restart() {
    stop?.();
    const hubId = state.getState().roster?.hubId;
    stop = hubId ? lookForCrew(base, lan, handshake, hubId) : undefined;
  }

  base.onStart(restart);
  base.onStop(
    () => stop?.(),
    state.subscribe(({ roster }, before) => {
      if (roster?.hubId !== before.roster?.hubId) restart();
    }),
    base.ports.onNetwork(({ wifi }) => {
      if (wifi && onWifi === false) restart();
      onWifi = wifi;
    }),
    // iOS takes a suspended app's listening socket away.
    base.ports.onForeground((inFront) => {
      if (inFront) restart();
    }),
  );
}
