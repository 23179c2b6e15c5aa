import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { TALK_CAP_MS } from '@goodcheck/contracts/floor';
import { listChannelMessages } from '@goodcheck/contracts/messages';
import { MAX_NEARBY_PHOTO_BYTES } from '@goodcheck/contracts/peers';
import { DAY } from '@goodcheck/rules/clock';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { onWifi } from '@goodcheck/test/fakes/wifi';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { modeOf, peersOf, rowsOn, visitHub, webRtcOn } from '@goodcheck/test/support/local';
import { cameraPhoto } from '@goodcheck/test/support/photos';
import { startProxy } from '@goodcheck/test/support/proxy';
import { openRadio } from '@goodcheck/test/support/radios';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';
import { threadIn, unreadOf } from '../messages/history';

const server = await startServer();
after(server.close);

/** Clear of every tone. */
const PITCHES = [1800, 2100, 2400];

/** Three radios that the server has introduced, on real WebRTC, each with an uplink of its own. */
async function setUp(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer', 'Runner'], {
    pro: true,
  });
  const devices = await Promise.all(
    [owner, ...members.slice(0, 2)].map(async (as, at) => {
      const uplink = await startProxy(server.port);
      const device = await openRadio(t, uplink, {
        as,
        hubId: hub.id,
        createPeerConnection: webRtcOn('127.0.0.1'),
      });
      t.after(uplink.close);
      device.microphone.hum(PITCHES[at]);
      const write = (threadId, text, more) =>
        device.station.messages.outbox.send({
          hubId: hub.id,
          threadId,
          direct: false,
          text,
          ...more,
        });
      return { ...device, id: as.id, hz: PITCHES[at], uplink, write };
    }),
  );
  await until(() => devices.every((device) => peersOf(device).length === 2));
  const [a, b, c] = devices;
  return { hub, owner, runner: members[2], channels: hub.channels.map(({ id }) => id), a, b, c };
}

async function goLocal(...devices) {
  for (const { uplink } of devices) uplink.cut();
  for (const device of devices) {
    await until(() => modeOf(device) !== 'cloud');
    device.clock.advance(2000);
    assert.equal(modeOf(device), 'local');
  }
}

async function comeBack(...devices) {
  for (const { uplink, setForeground } of devices) {
    uplink.restore();
    setForeground(true);
  }
  await until(() => devices.every((device) => modeOf(device) === 'cloud'));
}

const hear = (talker, ...listeners) =>
  until(() => listeners.every(({ speaker }) => speaker.heard(talker.hz)));

test('a link is made even if the first try fails, and before the hub has been read', async (t) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  let tries = 0;
  const a = await openRadio(t, server, {
    as: owner,
    hubId: hub.id,
    createPeerConnection: (configuration) =>
      tries++ === 0 ? assert.fail() : webRtcOn('127.0.0.1')(configuration),
  });
  await until(() => a.station.peers.state.getState().roster);
  const b = await openDevice(server.url, {
    as: members[0],
    createPeerConnection: webRtcOn('127.0.0.1'),
  });
  t.after(b.close);
  b.station.api.http.interceptors.request.use(() => new Promise(() => undefined));
  b.station.liveHub.open(hub.id);
  await until(() => peersOf(a).length === 1);
  assert.equal(b.station.liveHub.state.getState().hub, null);
});

test('in a mixed crew everyone hears everyone, and is counted and shown once', async (t) => {
  const { a, b, c, channels } = await setUp(t);
  await goLocal(c);
  const presenceOf = (device, { id }) => device.station.presence.state.getState()[id];
  await until(() => [a, b, c].every(({ trafficOn }) => trafficOn()?.listening === 2));
  await until(() => presenceOf(a, c)?.mode === 'local');
  assert.deepEqual(
    [presenceOf(a, c), presenceOf(c, a), presenceOf(c, c)].map(({ state }) => state),
    ['online', 'online', 'online'],
  );

  const toB = t.mock.method(
    peersOf(a).find(({ userId }) => userId === b.id),
    'toss',
  );
  a.radio.press('key');
  await hear(a, b, c);
  await until(() => a.now().transmission.reach?.reached === 2);
  assert.equal(toB.mock.callCount(), 0);
  c.radio.press('early');
  assert.equal((await until(() => c.now().setback)).text, 'Channel busy: First AD');
  a.radio.release('key');
  await until(() => !c.trafficOn().talker && !b.trafficOn().talker);

  c.radio.press('key');
  await hear(c, a, b);
  b.radio.press('key');
  assert.equal((await until(() => b.now().setback)).text, 'Channel busy: Gaffer');
  await a.write(channels[0], 'Lunch at one');
  assert.equal((await until(() => rowsOn(c, channels[0])[0])).text, 'Lunch at one');
  assert.equal(a.speaker.heard(b.hz) || c.speaker.heard(b.hz), false);
});

test('a press that the server refuses reaches no cloud listener through a peer link', async (t) => {
  const { hub, runner, a, b, c, channels } = await setUp(t);
  await goLocal(c);
  const far = await openSocket(server, runner, hub.id);
  t.after(far.close);
  a.uplink.delay(100);
  far.press(channels[0]).keepSpeaking(new Uint8Array([0xf0, 0xff, 0xfe]));
  await until(() => b.trafficOn().talker);
  a.radio.press('key');
  assert.equal((await until(() => a.now().setback)).text, 'Channel busy: Runner');
  assert.equal(b.trafficOn().talker.name, 'Runner');
  assert.equal(b.speaker.heard(a.hz), false);
  await until(() => !c.trafficOn().talker);
});

test('when an uplink dies with its sockets open, a press finds out and the crew follows', async (t) => {
  const { a, b, c } = await setUp(t);
  for (const { uplink } of [a, b, c]) uplink.blackHole();
  a.radio.press('first');
  await until(() => modeOf(a) === 'offline' && a.speaker.tones.includes('linkLost'));
  a.clock.advance(2000);
  a.radio.press('second');
  await hear(a, b, c);
  await until(() => [b, c].every((device) => modeOf(device) !== 'cloud'));
  assert.equal(b.trafficOn().talker.name, 'First AD');
});

test('behind a captive portal a phone starts in Local, and its messages wait', async (t) => {
  const { hub, owner } = await addCrew(server);
  let posts = 0;
  const portal = createServer(({ method }, response) => {
    posts += Number(method === 'POST');
    response.setHeader('content-type', 'text/html').end('<h1>Accept the terms</h1>');
  }).listen(0, '127.0.0.1');
  await once(portal, 'listening');
  const clock = createJumpingClock();
  const stored = await visitHub(server.url, owner, hub.id);
  const phone = await openDevice(`http://127.0.0.1:${portal.address().port}`, {
    ...stored,
    clock,
    onNetwork: onWifi,
  });
  t.after(() => portal.close() && phone.close());
  const threadId = hub.channels[0].id;
  await phone.station.messages.outbox.send({
    hubId: hub.id,
    threadId,
    direct: false,
    text: 'Here',
  });
  await until(() => posts > 1 || clock.advance(2000));
  assert.deepEqual([modeOf(phone), rowsOn(phone, threadId)[0].status], ['local', 'queued']);
});

test('monitoring, Latch, All Call, the cap and tally work with no server', async (t) => {
  const { a, b, c, channels } = await setUp(t);
  await goLocal(a, b, c);
  b.radio.tune(channels[1]);
  b.radio.arm('latch');
  b.radio.press('key');
  b.radio.release('key');
  await until(() => b.speaker.tones.includes('latched'));
  c.radio.monitor(channels[1]);
  await hear(b, c);
  assert.equal(a.speaker.heard(b.hz), false);

  a.radio.arm('allCall');
  a.radio.press('key');
  assert.equal((await until(() => b.now().setback)).text, 'Cut off by All Call: First AD');
  await hear(a, b, c);
  c.clock.advance(TALK_CAP_MS);
  await until(() => !c.trafficOn().talker);
  assert.equal(b.trafficOn().talker.allCall, true);

  c.station.link.send({
    type: 'tally.report',
    cameraId: c.id,
    label: 'A cam',
    channelId: null,
    status: 'recording',
  });
  await until(() => b.station.tally.state.getState().recording);
  a.close();
  await until(
    () => b.station.presence.state.getState()[a.id].state === 'offline' && !b.trafficOn().talker,
  );
});

test('a flapping uplink goes straight back to Local, and still ends Latch', async (t) => {
  const { a } = await setUp(t);
  await goLocal(a);
  await until(() => a.speaker.tones.includes('local'));
  await comeBack(a);
  a.radio.arm('latch');
  a.radio.press('key');
  await until(() => a.speaker.tones.includes('latched'));
  a.uplink.cut();
  await until(() => modeOf(a) !== 'cloud');
  assert.deepEqual([modeOf(a), a.now().transmission], ['local', null]);
});

test('a talker carries on when the server returns, and is then heard far away too', async (t) => {
  const { hub, runner, a, b, channels } = await setUp(t);
  const far = await openSocket(server, runner, hub.id);
  await far.tune(channels[0]);
  await goLocal(a, b);
  a.radio.press('key');
  await hear(a, b);
  await comeBack(a, b);
  b.speaker.forget();
  await hear(a, b);
  await until(() => far.frames.length > 0);
  a.radio.release('key');
  await until(() => !b.trafficOn().talker);
});

test('texts and photos go to peers now, and to the server later, once', async (t) => {
  const {
    owner,
    a,
    b,
    c,
    channels: [id],
  } = await setUp(t);
  const told = [];
  b.station.messages.onArrival(({ message }) => told.push(message.text));
  await goLocal(a, b, c);
  const jpeg = await cameraPhoto(64, 48);
  const photoOf = (bytes) => ({
    photo: { width: 64, height: 48, jpeg: new Uint8Array(Buffer.alloc(bytes, jpeg)).buffer },
  });
  const small = photoOf(100_000);
  await a.write(id, '', small);
  await a.write(id, 'Wide', photoOf(MAX_NEARBY_PHOTO_BYTES + 1));
  await a.write(b.id, 'Just you', { direct: true });
  await a.write(id, 'Rolling');

  const seen = (device, threadId = id) =>
    rowsOn(device, threadId)
      .map(({ text, status }) => `${text || 'Photo'} ${status}`)
      .join();
  await until(
    () =>
      rowsOn(a, id)
        .map(({ unsent }) => unsent.nearby)
        .join() === 'true,,true',
  );
  await until(() => [b, c].every((device) => seen(device) === 'Photo nearby,Rolling nearby'));
  const file = await until(() => rowsOn(b, id)[0].message.imageKey);
  assert.deepEqual(await b.ports.photoFiles.read(file), small.photo.jpeg);
  assert.deepEqual([seen(b, a.id), seen(c, a.id)], ['Just you nearby', '']);
  b.station.messages.watch(id)();

  a.clock.advance(2 * DAY);
  await comeBack(a, b, c);
  await until(() => [b, c].every((device) => seen(device) === 'Photo sent,Rolling sent'));
  await until(
    () => seen(b, a.id) === 'Just you sent' && seen(a) === 'Photo sent,Rolling sent,Wide failed',
  );
  const { items } = await owner.api.call(listChannelMessages, { params: { id }, query: {} });
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Rolling', null],
  );
  assert.deepEqual(told, [null, 'Just you', 'Rolling']);
  const unread = ({ station }) =>
    unreadOf(threadIn(station.messages.history.getState(), id), station.userId).count;
  assert.deepEqual([unread(b), unread(c), b.ports.photoFiles.files.size], [0, 2, 0]);
});
