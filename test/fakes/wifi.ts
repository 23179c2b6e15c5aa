import { EventEmitter } from 'node:events';
import type { Lan, LanListener, TcpSocket } from '@goodcheck/client/local/ports';
import type { ClientPorts } from '@goodcheck/client/ports';
import { every, SECOND, type Clock } from '@goodcheck/rules/clock';

const RESEND_MS = 200;
const ICE = { doubtsAfterMs: 5 * SECOND, failsAfterMs: 15 * SECOND };

type Data = string | Uint8Array;

export interface WifiHost {
  /** Only hosts on the same island reach each other. */
  island: number;
  /** All that its data channels were sent. */
  received: Data[];
  ports: Pick<ClientPorts, 'createPeerConnection' | 'lan' | 'onNetwork'>;
}

interface End {
  host: WifiHost;
  lanes: Map<string, EventTarget>;
  far?: End;
  reachedAt: number;
  become: (state: RTCPeerConnectionState) => void;
}

function socketPair(remoteAddress: string): TcpSocket[] {
  const ends = [new EventEmitter(), new EventEmitter()];
  let open = true;
  return ends.map((end, at) =>
    Object.assign(end, {
      remoteAddress,
      setEncoding: () => undefined,
      write: (text: string) => queueMicrotask(() => ends[1 - at]?.emit('data', text)),
      destroy() {
        if (open) queueMicrotask(() => ends.forEach((each) => each.emit('close')));
        open = false;
      },
    }),
  );
}

/** A Wi-Fi in memory, with mDNS, TCP and data channels. Packets are late or lost as `air` says. */
export function createFakeWifi(clock: Clock, random = Math.random) {
  const air = { loss: 0, longestDelayMs: 0 };
  const ends: End[] = [];
  const services = new Map<string, LanListener & { host: WifiHost; name: string }>();
  let hostCount = 0;

  const inTouch = ({ host, far }: End) => host.island === far?.host.island;
  const getsThrough = (end: End) => inTouch(end) && random() >= air.loss;
  const delayMs = () => random() * air.longestDelayMs;

  function openLane(end: End, label: string, sure: boolean) {
    const unsent: Data[] = [];
    function deliver(sent: Data) {
      const data = typeof sent === 'string' ? sent : sent.slice().buffer;
      end.far?.host.received.push(sent);
      end.far?.lanes.get(label)?.dispatchEvent(Object.assign(new Event('message'), { data }));
    }
    function flush() {
      if (getsThrough(end)) unsent.splice(0).forEach(deliver);
      else if (end.lanes.size > 0) clock.after(RESEND_MS, flush);
    }
    const lane = Object.assign(new EventTarget(), {
      bufferedAmount: 0,
      send(data: Data) {
        if (sure && unsent.push(data) === 1) clock.after(delayMs(), flush);
        if (!sure && getsThrough(end)) clock.after(delayMs(), () => deliver(data));
      },
    });
    end.lanes.set(label, lane);
    return lane;
  }

  function openConnection(host: WifiHost) {
    const end: End = {
      host,
      lanes: new Map(),
      reachedAt: clock.now(),
      become(state) {
        if (end.lanes.size === 0 || state === connection.connectionState) return;
        const isNew = connection.connectionState === 'new';
        connection.connectionState = state;
        connection.dispatchEvent(new Event('connectionstatechange'));
        if (isNew) for (const lane of end.lanes.values()) lane.dispatchEvent(new Event('open'));
      },
    };
    const localDescription = { sdp: `${ends.push(end) - 1}` };
    const describe = () => Promise.resolve(localDescription);
    const connection = Object.assign(new EventTarget(), {
      connectionState: 'new',
      iceGatheringState: 'complete',
      localDescription,
      createOffer: describe,
      createAnswer: describe,
      setLocalDescription: describe,
      setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit) {
        end.far = ends[Number(sdp)];
        if (type === 'answer' && inTouch(end))
          for (const each of [end, end.far]) each?.become('connected');
        return Promise.resolve();
      },
      createDataChannel: (label: string, { ordered = true }) => openLane(end, label, ordered),
      close() {
        end.lanes.clear();
        if (inTouch(end)) queueMicrotask(() => end.far?.become('closed'));
      },
    });
    return connection as unknown as RTCPeerConnection;
  }

  const lanOf = (host: WifiHost, address: string): Lan => ({
    open(name, listener) {
      for (const [at, other] of services) {
        listener.onFound({ name: other.name, address: at, port: 1 });
        other.onFound({ name, address, port: 1 });
      }
      services.set(address, { ...listener, host, name });
      return () => {
        services.delete(address);
        for (const other of services.values()) other.onLost(name);
      };
    },
    connect(neighbour) {
      const service = services.get(neighbour.address);
      const [near, far] = socketPair(address);
      if (service?.host.island !== host.island || !near || !far)
        return Promise.reject(new Error('No route'));
      service.onSocket(far);
      return Promise.resolve(near);
    },
  });

  function checkPaths() {
    for (const end of ends.filter(({ far }) => far?.far)) {
      if (inTouch(end) && end.far?.lanes.size) end.reachedAt = clock.now();
      const apartMs = clock.now() - end.reachedAt;
      if (apartMs >= ICE.failsAfterMs) end.become('failed');
      else end.become(apartMs >= ICE.doubtsAfterMs ? 'disconnected' : 'connected');
    }
  }

  return {
    air,
    close: every(clock, SECOND, checkPaths),
    addHost(): WifiHost {
      const host: WifiHost = {
        island: 0,
        received: [],
        ports: {
          createPeerConnection: () => openConnection(host),
          onNetwork: onWifi,
        },
      };
      host.ports.lan = lanOf(host, `host ${hostCount++}`);
      return host;
    },
  };
}

export const onWifi: ClientPorts['onNetwork'] = (listener) => {
  listener({ wifi: true });
  return () => undefined;
};
