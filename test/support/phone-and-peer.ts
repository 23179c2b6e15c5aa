import type { TestContext } from 'node:test';
import { LOUDSPEAKER } from '../fakes/handset';
import { addCrew } from './crew';
import { openDevice } from './device';
import { openPhone } from './phone';
import type { TestServer } from './server';
import { until } from './until';

/** A phone and a second client, on one channel of a Pro hub. */
export async function openPhoneAndPeer(
  t: TestContext,
  server: TestServer,
  options: Parameters<typeof openPhone>[1] = {},
) {
  const crew = await addCrew(server, ['Key Grip'], { pro: true });
  const hubId = crew.hub.id;
  const phone = await openPhone(server.url, { as: crew.members[0], hubId, ...options });
  const peer = await openDevice(server.url, { as: crew.owner, hubId });
  t.after(() => {
    phone.close();
    peer.close();
  });
  await Promise.all([phone.online(), peer.online()]);

  const channelIsFree = () =>
    until(() =>
      [phone, peer].every(({ station }) =>
        Object.values(station.radio.traffic.getState()).every((channel) => !channel?.talker),
      ),
    );

  return {
    ...crew,
    phone,
    peer,
    channelIsFree,
    /** Talks until the phone has played the pitch through `output`. */
    async peerSays(hz: number, output = LOUDSPEAKER) {
      peer.audio.microphone.hum(hz);
      peer.station.radio.press('test');
      await until(() => phone.audio.heard(output, hz));
      peer.station.radio.release('test');
      await channelIsFree();
    },
    /** Talks until the peer has played the pitch, which one of the phone's microphones must hum. */
    async phoneSays(hz: number) {
      phone.run(() => phone.station.radio.press('test'));
      await until(() => peer.audio.speaker.heard(hz));
      phone.run(() => phone.station.radio.release('test'));
      await channelIsFree();
    },
  };
}
