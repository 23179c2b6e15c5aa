import { TALLY_REPEAT_MS, type CameraReport } from '@goodcheck/contracts/tally';
import { MINUTE, type Cancel } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import { reportOf, type LinkedCamera } from './linked-camera';

const UNKNOWN_AFTER_MS = 3 * TALLY_REPEAT_MS;
const FORGET_AFTER_MS = 10 * MINUTE;

export interface HubCamera extends CameraReport {
  reporterId: string;
}

interface TallyState {
  /** By label. */
  cameras: HubCamera[];
  /** Some camera is recording, so the set must stay quiet. */
  recording: boolean;
}

/** The live hub's cameras, whichever device is linked to each. */
export interface Tally {
  state: Store<TallyState>;
}

/** With the reporter in the key, nobody can speak for another member's camera. */
export const cameraKey = (camera: Pick<HubCamera, 'reporterId' | 'cameraId'>): string =>
  `${camera.reporterId} ${camera.cameraId}`;

export function createTally(base: Base, link: Link, liveHub: LiveHub, own: LinkedCamera): Tally {
  const { clock } = base.ports;
  const state = createStore<TallyState>(() => ({ cameras: [], recording: false }));
  const entries = new Map<string, { camera: HubCamera; cancel: Cancel }>();

  function publish() {
    const byKey = new Map([...entries].map(([key, { camera }]) => [key, camera]));
    // This device knows its own camera first-hand, with or without a network.
    const report = reportOf(own.state.getState());
    const seen = report && { ...report, reporterId: base.userId };
    if (seen) byKey.set(cameraKey(seen), seen);
    const cameras = [...byKey.values()].sort((a, b) => a.label.localeCompare(b.label));
    state.setState({ cameras, recording: cameras.some(({ status }) => status === 'recording') });
  }

  function keep(camera: HubCamera, ms: number, then: () => void) {
    const before = entries.get(cameraKey(camera));
    before?.cancel();
    entries.set(cameraKey(camera), { camera, cancel: clock.after(ms, then) });
    if (!shallow(camera, before?.camera)) publish();
  }

  function forget(key: string) {
    entries.get(key)?.cancel();
    if (entries.delete(key)) publish();
  }

  const doubt = (camera: HubCamera) =>
    keep({ ...camera, status: 'unknown' }, FORGET_AFTER_MS, () => forget(cameraKey(camera)));
  const forgetAll = () => [...entries.keys()].forEach(forget);

  base.onStop(
    forgetAll,
    own.state.subscribe(({ camera }, { camera: before }) => {
      if (before && !camera) forget(cameraKey({ ...before, reporterId: base.userId }));
      publish();
    }),
    link.on('tally.state', ({ type, ...camera }) =>
      keep(camera, UNKNOWN_AFTER_MS, () => doubt(camera)),
    ),
    link.on('tally.unlinked', (camera) => forget(cameraKey(camera))),
    link.state.subscribe(({ mode }) => {
      if (mode === 'offline') [...entries.values()].forEach(({ camera }) => doubt(camera));
    }),
    liveHub.state.subscribe((next, previous) => {
      if (next.hubId !== previous.hubId) forgetAll();
    }),
  );

  return { state };
}
