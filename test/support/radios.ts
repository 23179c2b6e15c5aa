import type { TestContext } from 'node:test';
import { systemClock } from '@goodcheck/rules/clock';
import { createNodeAudio } from '../fakes/audio';
import { createJumpingClock } from '../fakes/clock';
import { openDevice } from './device';
import { until } from './until';

/**
 * A device whose radio is tuned in, until the test ends. A jump of its `clock` leaves the socket
 * on real time, so that heartbeats don't take it for a dead link.
 */
export async function openRadio(
  t: TestContext,
  { url }: { url: string },
  options: Parameters<typeof openDevice>[1],
) {
  const clock = createJumpingClock();
  const audio = await createNodeAudio(systemClock);
  const { transceiver, sound } = audio;
  const device = await openDevice(url, { clock, transceiver, sound, ...options });
  t.after(device.close);
  const { radio } = device.station;
  const now = radio.state.getState;
  const trafficOn = (channel = now().channel) => radio.traffic.getState()[channel?.id ?? ''];
  await until(() => trafficOn());
  return { ...device, ...audio, radio, clock, now, trafficOn };
}
