import { REALTIME_PATH } from '@goodcheck/contracts/link';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { createStore } from 'zustand/vanilla';
import { byType, createSignal, type Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { Base } from '../station/base';
import type { Link, NetworkMode } from './link';

export interface CloudLink extends Link {
  onEvent: Listen<ServerEvent>;
}

/** The link over our server's socket, which follows the chosen hub. */
export function createCloudLink(base: Base, chosen: Store<{ hubId: string | null }>): CloudLink {
  const { transceiver, serverUrl, onForeground } = base.ports;
  const state = createStore<{ mode: NetworkMode }>(() => ({ mode: 'offline' }));
  const events = createSignal<ServerEvent>();

  const setMode = (mode: NetworkMode) => {
    if (state.getState().mode !== mode) state.setState({ mode });
  };
  function connect() {
    const { hubId } = chosen.getState();
    transceiver.command({
      type: 'connect',
      // The server ignores the query. By it, a proxy can keep a hub's devices on one server.
      url: `${serverUrl.replace(/^http/, 'ws')}${REALTIME_PATH}${hubId ? `?hub=${hubId}` : ''}`,
      hello: { type: 'hello', token: base.token, hubId },
    });
  }

  const onReport = byType(transceiver.onReport);
  base.onStart(connect);
  base.onStop(
    onReport('event', ({ event }) => {
      if (event.type === 'ready') setMode('cloud');
      events.emit(event);
    }),
    onReport('down', ({ signedOut }) => {
      setMode('offline');
      if (signedOut) base.onRejected();
    }),
    chosen.subscribe((next, previous) => {
      if (next.hubId !== previous.hubId) connect();
    }),
    onForeground((inFront) => {
      if (inFront) transceiver.command({ type: 'retry' });
    }),
    () => transceiver.command({ type: 'disconnect' }),
  );

  return {
    state,
    send: (event) => transceiver.command({ type: 'send', event }),
    on: byType(events.listen),
    onEvent: events.listen,
  };
}
