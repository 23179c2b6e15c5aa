import { TALLY_REPEAT_MS, type CameraReport } from '@goodcheck/contracts/tally';
import { createAlarm, type Cancel } from '@goodcheck/rules/clock';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { NearbyDevice } from '../bluetooth/port';
import { openSavedStore, type Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import { pairCamera, watchCamera, type CameraReading } from './watch-camera';

const camera = z.object({
  cameraId: z.string(),
  device: z.object({ id: z.string(), name: z.string() }),
  label: z.string(),
  channelId: z.string().nullable(),
});
export type PairedCamera = z.infer<typeof camera>;
export type CameraMapping = Pick<PairedCamera, 'label' | 'channelId'>;

const savedCameras = z.object({ byHub: z.record(z.string(), camera.nullable()).catch({}) });

interface LinkedState extends CameraReading {
  camera: PairedCamera | null;
}

/** What the hub is told: all but the camera's Bluetooth address and name. */
export function reportOf({ camera, status }: LinkedState): CameraReport | null {
  if (!camera) return null;
  const { device, ...shared } = camera;
  return { ...shared, status };
}

/** The camera that this device watches for the live hub. */
export interface LinkedCamera {
  state: Store<LinkedState>;
  pair: (device: NearbyDevice, mapping: CameraMapping) => Promise<void>;
  remap: (mapping: CameraMapping) => void;
  unlink: () => void;
}

export async function openLinkedCamera(
  base: Base,
  link: Link,
  liveHub: LiveHub,
): Promise<LinkedCamera> {
  const { bluetooth, clock, newId } = base.ports;
  const saved = await openSavedStore(base.storage, 'cameras', savedCameras);
  const state = createStore<LinkedState>(() => ({
    camera: null,
    connected: false,
    status: 'unknown',
  }));
  const repeat = createAlarm(clock);
  const liveHubId = () => liveHub.state.getState().hubId ?? '';
  let stopWatching: Cancel | undefined;

  function report() {
    const current = reportOf(state.getState());
    if (!current) return;
    link.send({ type: 'tally.report', ...current });
    repeat.set(TALLY_REPEAT_MS, report);
  }

  function onReading(reading: CameraReading) {
    const changed = reading.status !== state.getState().status;
    state.setState(reading);
    if (changed) report();
  }

  function follow() {
    const before = state.getState().camera;
    const camera = saved.getState().byHub[liveHubId()] ?? null;
    if (camera === before) return;
    state.setState({ camera });
    if (camera?.device.id !== before?.device.id) {
      stopWatching?.();
      if (camera && bluetooth) {
        stopWatching = watchCamera({ bluetooth, clock }, camera.device.id, onReading);
      }
    }
    report();
  }

  const save = (hubId: string, next: PairedCamera | null) =>
    saved.setState(({ byHub }) => ({ byHub: { ...byHub, [hubId]: next } }));

  base.onStart(follow);
  base.onStop(
    saved.subscribe(follow),
    liveHub.state.subscribe(follow),
    link.on('ready', report),
    () => {
      stopWatching?.();
      repeat.clear();
    },
  );

  return {
    state,
    async pair(device, mapping) {
      const hubId = liveHubId();
      if (!bluetooth) return;
      await pairCamera(bluetooth, device.id);
      save(hubId, { cameraId: newId(), device, ...mapping });
    },
    remap(mapping) {
      const { camera } = state.getState();
      if (camera) save(liveHubId(), { ...camera, ...mapping });
    },
    unlink() {
      save(liveHubId(), null);
      link.send({ type: 'tally.unlink' });
    },
  };
}
