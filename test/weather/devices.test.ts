import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { isBlocking } from '@goodcheck/client/weather/weather';
import { createKiosk } from '@goodcheck/contracts/kiosk';
import { DAY, MINUTE, SECOND } from '@goodcheck/rules/clock';
import { cancellation, warning } from '../../dev/server/weather/bulletins';
import { openWeatherService } from '../../dev/server/weather/service';
import { createJumpingClock } from '../fakes/clock';
import { addCrew, join } from '../support/crew';
import { openDevice } from '../support/device';
import { restarted } from '../support/restart';
import { startServer } from '../support/server';
import { until } from '../support/until';
import { locate } from '../support/weather';

const clock = createJumpingClock();
const service = await openWeatherService(clock);
const server = await startServer({ clock, env: { ...service.env, WEATHER_POLL_SECONDS: '0.1' } });
after(() => server.close().then(service.close));

const alertsOn = ({ station }) => station.weather.state.getState().alerts;
const blocking = (device) => alertsOn(device).find(isBlocking);
const sirens = ({ audio, chimes }) =>
  [...audio.speaker.tones, ...chimes].filter((tone) => tone === 'alert').length;

/** Acknowledges an alert, and waits until the device has saved that. */
function acknowledge({ station, ports }, alert) {
  station.weather.acknowledge(alert);
  const queued = () => JSON.parse(ports.storage.items.get('private/weather')).queued;
  return until(() => queued().some(({ eventId }) => eventId === alert.eventId));
}
const isConfirmed = ({ acked, ackQueued }) => acked && !ackQueued;

async function onSite(t, options = {}) {
  service.active = [];
  const crew = await addCrew(server, [], { pro: true });
  await locate(crew);
  const device = await openDevice(server.url, { as: crew.owner, hubId: crew.hub.id, ...options });
  t.after(device.close);
  await device.online();
  return { ...crew, device };
}

test('an alert from another hub sounds in a pocket until one of the user’s devices acknowledges it', async (t) => {
  const { hub, owner, device: laptop } = await onSite(t);
  const other = await addCrew(server);
  await join(other.owner, other.hub.id, owner);
  const phone = await openDevice(server.url, {
    as: owner,
    hubId: other.hub.id,
    clock: createJumpingClock(),
  });
  t.after(phone.close);
  await phone.online();
  phone.station.radio.setOn(false);
  phone.setForeground(false);

  service.active = [warning(clock.now())];
  assert.equal((await until(() => blocking(phone))).hubId, hub.id);
  await until(() => sirens(phone) === 1);
  assert.ok(phone.vibrations.length > 0);
  assert.equal(phone.notifier.shown()[0].title, 'Severe Thunderstorm Warning · Harbor Lights');
  phone.ports.clock.advance(30 * SECOND);
  await until(() => sirens(phone) === 2);

  laptop.station.weather.acknowledge(await until(() => blocking(laptop)));
  await until(() => !blocking(phone));
  assert.deepEqual(phone.notifier.shown(), []);
});

test('a severe alert sounds while a camera records, and leaves a talker on air', async (t) => {
  const { hub, device } = await onSite(t);
  const { link, tally, radio } = device.station;
  const camera = { cameraId: hub.id, label: 'A Cam', channelId: null };
  link.send({ type: 'tally.report', ...camera, status: 'recording' });
  await until(() => tally.state.getState().recording);
  radio.press('key');
  service.active = [warning(clock.now())];
  await until(() => sirens(device) === 1);
  assert.ok(radio.state.getState().transmission);
});

test('a lesser alert is listed and notified, and blocks nothing', async (t) => {
  const { device } = await onSite(t);
  device.setForeground(false);
  service.active = [warning(clock.now(), { severity: 'Moderate' })];
  await until(() => device.notifier.shown().length);
  assert.deepEqual([alertsOn(device).length, blocking(device), sirens(device)], [1, undefined, 0]);
});

test('neither a lost push nor a wrong clock hides an alert, and a cancellation ends it', async (t) => {
  const fast = createJumpingClock();
  fast.advance(DAY);
  const nothing = () => () => undefined;
  const { device } = await onSite(t, {
    clock: fast,
    push: { register: nothing, onReceive: nothing },
  });
  service.active = [warning(clock.now())];
  await until(() => blocking(device));
  service.active = [cancellation(clock.now(), service.active[0])];
  await until(() => alertsOn(device).length === 0);
});

test('offline, alerts and acknowledgments outlive a restart, and an alert ends on time', async (t) => {
  const { device } = await onSite(t, { clock: createJumpingClock() });
  const ends = new Date(clock.now() + 10 * MINUTE).toISOString();
  service.active = [warning(clock.now(), { severity: 'Extreme' }), warning(clock.now(), { ends })];
  await until(() => alertsOn(device).length === 2);
  await server.stop();

  const second = await restarted(device);
  assert.equal(blocking(second).severity, 'Extreme');
  await until(() => sirens(second) === 1);
  await acknowledge(second, blocking(second));

  const third = await restarted(second);
  t.after(third.close);
  assert.equal(blocking(third).severity, 'Severe');
  third.ports.clock.advance(11 * MINUTE);
  assert.deepEqual(
    alertsOn(third).map(({ ackQueued }) => ackQueued),
    [true],
  );

  await server.start();
  third.setForeground(true);
  await until(() => !alertsOn(third)[0].ackQueued);
  assert.equal(alertsOn(third)[0].acked, true);
});

test('two tabs that acknowledge offline and close lose neither acknowledgment', async (t) => {
  const { device } = await onSite(t);
  service.active = [warning(clock.now(), { severity: 'Extreme' }), warning(clock.now())];
  await until(() => alertsOn(device).length === 2);
  await server.stop();
  const [first, second] = alertsOn(device);
  const { storage, secrets } = device.ports;
  const otherTab = await openDevice(server.url, { storage, secrets });
  await acknowledge(otherTab, first);
  otherTab.close();
  await acknowledge(device, second);

  const reopened = await restarted(device);
  t.after(reopened.close);
  await server.start();
  reopened.setForeground(true);
  await until(() => alertsOn(reopened).every(({ ackQueued }) => !ackQueued));
  assert.deepEqual(alertsOn(reopened).map(isConfirmed), [true, true]);
});

test('a severe alert sounds on a kiosk, which acknowledges it under its own name', async (t) => {
  const { hub, owner, device } = await onSite(t);
  const body = { clientId: randomUUID(), name: 'Gate 2' };
  const session = await owner.api.call(createKiosk, { params: hub, body });
  await device.client.kiosk.start(session, hub.id, '48151623');
  const kiosk = { ...device, station: device.client.state.getState().station };
  assert.equal(kiosk.station.userId, session.user.id);

  service.active = [warning(clock.now())];
  await until(() => blocking(kiosk) && sirens(kiosk) > 0);
  kiosk.station.weather.acknowledge(blocking(kiosk));
  assert.equal(blocking(kiosk), undefined);
  await until(() => isConfirmed(alertsOn(kiosk)[0]));
});
