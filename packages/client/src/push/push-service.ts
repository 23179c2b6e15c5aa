import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Cancel } from '@goodcheck/rules/clock';
import { byType, createSignal, type Listen, type ListenByType } from '../core/signal';
import type { Link } from '../link/link';
import type { Base } from '../station/base';

const pushTypes = ['call.incoming', 'alert.new'] as const;

/** What must reach a user who is not looking at the app. It may come late, twice or never. */
export type Push = ServerEvent<(typeof pushTypes)[number]>;

export interface PushService {
  /** Starts delivery to this device, until cancelled. `socket` is what our own server sends it. */
  register: (socket: Listen<Push>) => Cancel;
  onReceive: Listen<Push>;
}

/** No vendor carries our pushes: they come down the socket that the radio keeps open. */
export function createSocketPush(): PushService {
  const { emit, listen } = createSignal<Push>();
  return { register: (socket) => socket(emit), onReceive: listen };
}

export type OnPush = ListenByType<Push>;

export function registerForPush(base: Base, link: Link): OnPush {
  const { push } = base.ports;
  const socket = createSignal<Push>();
  base.onStop(push.register(socket.listen), ...pushTypes.map((type) => link.on(type, socket.emit)));
  return byType(push.onReceive);
}
