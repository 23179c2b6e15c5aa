import { AsyncResource } from 'node:async_hooks';
import { createSignal } from '@goodcheck/client/core/signal';
import type { ClientPorts } from '@goodcheck/client/ports';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import { createAndroidSession } from '@goodcheck/mobile/platform/audio/phone/android-session';
import { createNativeCodec } from '@goodcheck/mobile/platform/audio/phone/opus';
import { createPhoneAudio } from '@goodcheck/mobile/platform/audio/phone/phone-audio';
import {
  createAndroidService,
  type ServiceLibraries,
} from '@goodcheck/mobile/platform/background/android-service';
import { createTickClock } from '@goodcheck/mobile/platform/clock/tick-clock';
import type { AudioOutput } from '@goodcheck/mobile/platform/handset/port';
import { createPhoneNotifier } from '@goodcheck/mobile/platform/push/phone-notifier';
import { systemClock, type Clock } from '@goodcheck/rules/clock';
import NodeSocket from 'ws';
import { BLOCK_MS, createFakeAudioApi } from '../fakes/audio-api';
import { createFakeHandset, type FakeHandset } from '../fakes/handset';
import { createFakeNotifyKit } from '../fakes/notify-kit';
import { createFakeOpusModule } from '../fakes/opus-module';
import { openDevice } from './device';
import { createJsThread } from './js-thread';
import { until } from './until';

const AUDIOFOCUS_GAIN = 1;
const AUDIOFOCUS_LOSS_TRANSIENT = -2;

type PhoneOptions = Parameters<typeof openDevice>[1] & {
  /** Further phone adapters, made over the fake module. */
  adapters?: (handset: FakeHandset) => Partial<ClientPorts>;
  /** What the user says when asked for the microphone. */
  microphone?: 'Granted' | 'Denied';
};

/**
 * The real client on the Android adapters, over fakes of the native code. `clock` is the phone's
 * hardware here: the client's own clock is driven by the module's tick.
 */
export async function openPhone(
  serverUrl: string,
  { adapters, microphone = 'Granted', clock: hardware = systemClock, ...options }: PhoneOptions,
) {
  const thread = createJsThread();
  const after: Clock['after'] = (ms, run) => hardware.after(ms, () => thread.run(run));
  const native = createFakeHandset({ now: hardware.now, after: AsyncResource.bind(after) });
  const handset: FakeHandset = {
    ...native,
    emit: (name, event) => thread.run(() => native.emit(name, event)),
  };
  const { system } = handset;

  const foreground = createSignal<boolean>();
  const appState: ServiceLibraries['appState'] = {
    currentState: 'active',
    addEventListener: (_type, listener) => foreground.listen(listener),
  };
  const audio = createFakeAudioApi(() => system.outputId);
  audio.system.answer = microphone;
  const notifyKit = createFakeNotifyKit(() => appState.currentState === 'active');

  let due = performance.now();
  const soundCard = setInterval(() => {
    for (; due <= performance.now(); due += BLOCK_MS) thread.run(() => audio.step());
  }, BLOCK_MS).unref();

  const chimedAt: (number | null)[] = [];
  const clock = createTickClock(handset, { now: hardware.now, elapsed: hardware.now });
  const { audioRoutes, ...voice } = createPhoneAudio({
    clock,
    codec: createNativeCodec(createFakeOpusModule(await loadWasmCodec())),
    openSocket: (url) => thread.run(() => new NodeSocket(url) as unknown as WebSocket),
    library: audio.library,
    session: createAndroidSession(handset),
    chime: () => chimedAt.push(system.outputId),
  });
  const device = await thread.run(() =>
    openDevice(serverUrl, {
      ...voice,
      clock,
      onForeground: foreground.listen,
      backgroundService: createAndroidService({ handset, appState, notifyKit: notifyKit.library }),
      notifier: createPhoneNotifier(notifyKit.library, true),
      showWhenLocked: (on) => void handset.setShowWhenLocked(on),
      ...adapters?.(handset),
      ...options,
    }),
  );

  function setOutputs(outputs: AudioOutput[]) {
    system.outputs = outputs;
    if (!outputs.some(({ id }) => id === system.outputId)) system.outputId = null;
    handset.emit('onAudioOutputs', {});
  }

  return {
    ...device,
    handset,
    audio,
    audioRoutes,
    /** The output that each chime went to. */
    chimedAt,
    notifications: notifyKit.system,
    run: thread.run,
    /** Resolves once the user could talk, and the service that allows it from a pocket is running. */
    ready: () =>
      until(
        () =>
          !device.station.radio.state.getState().obstacle && notifyKit.system.service?.microphone,
      ),
    /** Out of the front, the phone's JavaScript timers are frozen. */
    setForeground(inFront: boolean) {
      appState.currentState = inFront ? 'active' : 'background';
      thread.freezeTimers(!inFront);
      thread.run(() => foreground.emit(inFront));
    },
    plug: (headset: AudioOutput) => setOutputs([...system.outputs, headset]),
    unplug: (headset: AudioOutput) =>
      setOutputs(system.outputs.filter(({ id }) => id !== headset.id)),
    setPhoneCall(on: boolean) {
      Object.assign(system, { phoneCall: on, voiceMode: false, outputId: null });
      handset.emit('onAudioFocus', { change: on ? AUDIOFOCUS_LOSS_TRANSIENT : AUDIOFOCUS_GAIN });
    },
    close() {
      device.close();
      clearInterval(soundCard);
      handset.powerOff();
    },
  };
}
