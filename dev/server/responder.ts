import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '@goodcheck/api/context';
import { SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import { MAX_MONITORED } from '@goodcheck/contracts/floor';
import type { Cancel } from '@goodcheck/rules/clock';
import { openDevice, type Device } from '@goodcheck/test/support/device';
import { RESPONDER } from './demo-hub';
import { goodCheckSound } from './good-check-sound';
import { logIn } from './test-logins';

const PAUSE_MS = 500;
const CHANNELS_PER_RADIO = 1 + MAX_MONITORED;
const words = goodCheckSound(SAMPLES_PER_MS * 1000);

function answerChecks({ station: { radio, liveHub }, audio }: Device, firstChannel: number): void {
  function listen() {
    const channels = liveHub.state.getState().hub?.channels ?? [];
    const [active, ...others] = channels.slice(firstChannel, firstChannel + CHANNELS_PER_RADIO);
    for (const { channel } of radio.state.getState().monitored) radio.unmonitor(channel.id);
    if (active) radio.tune(active.id);
    for (const { id } of others) radio.monitor(id);
  }

  async function answer(channelId: string) {
    await sleep(PAUSE_MS);
    audio.microphone.say(words);
    radio.press('answer', channelId);
    await sleep(words.length / SAMPLES_PER_MS);
    radio.release('answer');
  }

  liveHub.state.subscribe(listen);
  radio.traffic.subscribe((traffic, before) => {
    for (const [channelId, now] of Object.entries(traffic)) {
      const ended = before[channelId]?.talker && !now?.talker;
      if (ended && now?.listening === 1 && now.last?.name !== RESPONDER) void answer(channelId);
    }
  });
}

/** A crew member who says "good check" to anyone alone on a channel. Two radios cover all ten. */
export async function startResponder(ctx: Context, serverUrl: string): Promise<Cancel> {
  const { hub, ...as } = await logIn(ctx, RESPONDER);
  const devices: Device[] = [];
  for (const firstChannel of [0, CHANNELS_PER_RADIO]) {
    const device = await openDevice(serverUrl, { as, hubId: hub?.id });
    answerChecks(device, firstChannel);
    devices.push(device);
  }
  return () => devices.forEach(({ close }) => close());
}
