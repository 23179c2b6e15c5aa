import { EventEmitter } from 'node:events';
import type {
  AudioOutput,
  Handset,
  HandsetEvents,
  OverlayLook,
} from '@goodcheck/mobile/platform/handset/port';
import { createAlarm, systemClock } from '@goodcheck/rules/clock';

export const EARPIECE: AudioOutput = { id: 1, type: 1, name: 'Earpiece' };
export const LOUDSPEAKER: AudioOutput = { id: 2, type: 2, name: 'Loudspeaker' };

export type FakeHandset = ReturnType<typeof createFakeHandset>;

/** Stands in for the Android module. `system` is what the app has asked of Android, or may find there. */
export function createFakeHandset(clock = systemClock) {
  const events = new EventEmitter().setMaxListeners(0);
  const tick = createAlarm(clock);
  const system = {
    keptKeys: [] as number[],
    mediaKeys: false,
    broadcasts: [] as string[],
    overlayAllowed: true,
    overlay: null as OverlayLook | null,
    phoneCall: false,
    voiceMode: false,
    outputs: [EARPIECE, LOUDSPEAKER],
    outputId: null as number | null,
    awake: false,
    restartNotice: null as string | null,
    wifi: true,
    boundToWifi: false,
    deviceOwner: false,
    lockTask: false,
    showWhenLocked: false,
    batteryExempt: false,
  };
  const set = (changes: Partial<typeof system>) => {
    Object.assign(system, changes);
    return Promise.resolve();
  };

  const module: Handset = {
    addListener(name, listener) {
      events.on(name, listener);
      if (name === 'onWifi') queueMicrotask(() => events.emit(name, { connected: system.wifi }));
      return { remove: () => events.off(name, listener) };
    },
    setKeptKeys: (keptKeys) => void set({ keptKeys }),
    setMediaKeys: (mediaKeys) => set({ mediaKeys }),
    setBroadcasts: (broadcasts) => set({ broadcasts }),
    canDrawOverlay: () => system.overlayAllowed,
    openOverlaySettings: () => void set({ overlayAllowed: true }),
    setOverlay: (look) => set({ overlay: system.overlayAllowed ? look : null }),
    setVoiceMode: (on) => (system.voiceMode = on && !system.phoneCall),
    audioOutputs: () => system.outputs,
    setAudioOutput: (outputId) => void set({ outputId }),
    requestTick: (ms) => tick.set(ms, () => events.emit('onTick', {})),
    setAwake: (awake) => void set({ awake }),
    setRestartNotice: (restartNotice) => void set({ restartNotice }),
    bindToWifi(on) {
      system.boundToWifi = on && system.wifi;
      return system.boundToWifi === on;
    },
    setLockTask: (lockTask) => set({ lockTask }),
    lockTaskMode: () => (!system.lockTask ? 'none' : system.deviceOwner ? 'locked' : 'pinned'),
    setShowWhenLocked: (showWhenLocked) => set({ showWhenLocked }),
    isBatteryExempt: () => system.batteryExempt,
    requestBatteryExemption: () => void set({ batteryExempt: true }),
  };

  return {
    ...module,
    system,
    /** Raises an event, unless Android would not deliver it because the app has not asked for it. */
    emit<Name extends keyof HandsetEvents>(name: Name, event: HandsetEvents[Name]) {
      if (name === 'onMediaKey' && !system.mediaKeys) return;
      if (name === 'onOverlayTouch' && !system.overlay) return;
      if ('action' in event && !system.broadcasts.includes(event.action)) return;
      if ('connected' in event) system.wifi = event.connected;
      events.emit(name, event);
    },
    powerOff: tick.clear,
  };
}
