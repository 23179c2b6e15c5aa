import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFrame, writeFrame } from '@goodcheck/contracts/frame';
import { MINUTE } from '@goodcheck/rules/clock';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createFakeSockets } from '@goodcheck/test/fakes/socket';
import { AUDIBLE, levelsOf, sines, SPOKEN } from '@goodcheck/test/support/pitch';
import fc from 'fast-check';
import { createEngine } from './engine';
import { TONES } from './tones';
import { loadWasmCodec } from './wasm-codec';

const BLOCK = 480;
const TEN_PITCHES = [500, 700, 900, 1100, 1300, 1500, 1700, 1900, 2100, 2300];

/** The real engine and codec in simulated time. */
async function openEngine() {
  const clock = createManualClock();
  const { opened, openSocket } = createFakeSockets();
  const reports = [];
  let awake = false;
  const codec = await loadWasmCodec();
  const engine = createEngine({ clock, openSocket, codec, onWake: () => (awake = true) });
  const { command, onReport } = engine.transceiver;
  onReport((report) => reports.push(report));
  engine.setSpeaker(true);
  command({ type: 'mix', channels: { main: 1, side: 0.25 }, allCall: 1 });

  return {
    ...engine,
    clock,
    command,
    reported: (type) => reports.filter((report) => report.type === type),
    connect() {
      command({ type: 'connect', url: 'ws://radio.test', hello: { type: 'hello', token: '' } });
      opened.at(-1).accept();
      return opened.at(-1);
    },
    floor: (channelId, transmission, more) =>
      command({ type: 'floor', state: floorState(channelId, transmission, more) }),
    /** Has the frames arrive from now on, each `delayOf` late. */
    expect(frames, delayOf = () => 0) {
      for (const frame of frames) {
        const { captureMs } = readFrame(frame);
        clock.after(captureMs + delayOf(captureMs), () => command({ type: 'frame', frame }));
      }
    },
    listen(ms) {
      const sound = new Float32Array((ms / 10) * BLOCK);
      for (let at = 0; at < sound.length; at += BLOCK) {
        clock.advance(10);
        if (awake) awake = engine.render(sound.subarray(at, at + BLOCK));
      }
      return sound;
    },
  };
}

const floorState = (channelId, transmission, more) => ({
  type: 'floor.state',
  channelId,
  talkerId: transmission ? 'talker' : null,
  transmission,
  ...more,
});

function press(engine, transmission, pcm) {
  engine.command({ type: 'key', transmission });
  engine.capture(pcm.subarray(0, -5 * BLOCK));
  // The last of what was said is still on its way in when the key comes up.
  engine.command({ type: 'unkey', drain: true });
  engine.capture(pcm.subarray(-5 * BLOCK));
  engine.capture(sines([0], 200));
}

async function framesOf(transmission, pcm) {
  const talker = await openEngine();
  const socket = talker.connect();
  press(talker, transmission, pcm);
  return socket.frames;
}

const peak = (sound, hz) => Math.max(...levelsOf(sound, hz));
const msOf = (sound, hz) => 10 * levelsOf(sound, hz).filter((level) => level > SPOKEN / 2).length;
const near = (actual, wanted, slack) =>
  assert.ok(Math.abs(actual - wanted) <= slack, `${actual} is not within ${slack} of ${wanted}`);

test('ten 50 ms tones all arrive, on the first press and after ten idle minutes', async () => {
  const [talker, listener] = [await openEngine(), await openEngine()];
  for (const [transmission, packetMs] of [
    [1, 10],
    [2, 20],
  ]) {
    const socket = talker.connect();
    socket.deliver({ type: 'relay.pace', packetMs });
    press(talker, transmission, sines(TEN_PITCHES, 50));
    assert.equal(readFrame(socket.frames[1]).captureMs, packetMs);

    listener.connect().deliver(floorState('main', transmission));
    listener.expect(socket.frames);
    const sound = listener.listen(800);
    for (const hz of TEN_PITCHES) near(msOf(sound, hz), 50, 10);
    for (const { clock } of [talker, listener]) clock.advance(10 * MINUTE);
  }
  assert.deepEqual(
    listener.reported('heard').map(({ transmission }) => transmission),
    [1, 2],
  );
  assert.deepEqual(
    listener.reported('played').map(({ underruns }) => underruns),
    [0, 0],
  );
});

test('a start that was held up for 150 ms is still heard', async () => {
  const listener = await openEngine();
  listener.floor('main', 1);
  listener.expect(await framesOf(1, sines(TEN_PITCHES, 50)), (ms) => Math.max(0, 150 - ms));
  const sound = listener.listen(900);
  for (const hz of TEN_PITCHES) assert.ok(peak(sound, hz) > SPOKEN / 2, `${hz} Hz`);
});

test('of speech that began during a stall, only what is still live is heard', async () => {
  const listener = await openEngine();
  listener.floor('side', 1);
  listener.expect(await framesOf(1, sines([500], 800)), (ms) => 2000 - ms);
  listener.floor('main', 2);
  listener.expect(await framesOf(2, sines([900, 1300], 1500)), (ms) => Math.max(0, 2000 - ms));
  const sound = listener.listen(3500);
  assert.deepEqual(
    [500, 900, 1300].map((hz) => peak(sound, hz) > AUDIBLE),
    [false, false, true],
  );
});

test('nothing leaves unless the key is down', async () => {
  const talker = await openEngine();
  const socket = talker.connect();
  talker.command({ type: 'shareFrames', peers: 1 });
  talker.command({ type: 'meter', on: true });
  talker.capture(sines([500], 300));
  assert.ok(talker.reported('level')[0].level > 0.5);
  talker.command({ type: 'key', transmission: 1 });
  talker.capture(sines([900], 105));
  talker.command({ type: 'unkey', drain: false });
  talker.capture(sines([500], 300));
  talker.clock.advance(1000);
  assert.equal(socket.frames.length, 10);
  assert.deepEqual(
    talker.reported('frame').map(({ frame }) => frame),
    socket.frames,
  );
});

test('a transmission ends when its microphone has stopped, or the next press begins', async () => {
  const talker = await openEngine();
  const socket = talker.connect();
  for (const transmission of [1, 2]) {
    talker.command({ type: 'key', transmission });
    talker.command({ type: 'unkey', drain: true });
  }
  talker.clock.advance(300);
  assert.deepEqual(
    talker.reported('unkeyed').map(({ transmission }) => transmission),
    [1, 2],
  );
  assert.equal(readFrame(socket.frames.at(-1)).last, true);
});

test('each channel plays at its own volume, and turning away silences it at once', async () => {
  const listener = await openEngine();
  const talks = [
    ['main', 500],
    ['side', 900],
    ['other', 1300],
    ['wide', 1700, { allCall: true }],
  ];
  for (const [channelId, hz, more] of talks) {
    listener.floor(channelId, hz, more);
    listener.expect(await framesOf(hz, sines([hz], 1000)));
  }
  listener.listen(100);
  const all = listener.listen(200);
  near(peak(all, 500), SPOKEN, 0.04);
  near(peak(all, 900), SPOKEN / 4, 0.02);
  near(peak(all, 1300), 0, 0.01);
  near(peak(all, 1700), SPOKEN, 0.04);

  listener.command({ type: 'mix', channels: { side: 0.25, other: 1 }, allCall: 1 });
  listener.listen(10);
  const turned = listener.listen(300);
  near(peak(turned, 500), 0, 0.01);
  near(peak(turned, 900), SPOKEN / 4, 0.02);
  near(peak(turned, 1300), SPOKEN, 0.04);
});

test('frames from peers, shuffled, thinned and repeated by the socket, play once', async () => {
  const listener = await openEngine();
  const frames = await framesOf(1, sines([500, 900, 1300], 200));
  const delays = fc.sample(fc.nat(25), { seed: 3, numRuns: frames.length });
  listener.expect(
    frames.filter((_, n) => n % 9 !== 4),
    () => delays.pop(),
  );
  listener.expect(frames, () => 150);
  listener.clock.after(40, () => listener.floor('main', 1));
  listener.clock.after(580, () => listener.floor('main'));
  const sound = listener.listen(1500);
  for (const hz of [500, 900, 1300]) near(msOf(sound, hz), 200, 40);
  assert.equal(listener.reported('heard').length, 1);
  assert.equal(listener.reported('level').at(-1).level, 0);
});

test('only the holder of a floor is heard, and only while the speaker runs', async () => {
  const listener = await openEngine();
  listener.floor('main', 1);
  listener.floor('main', 2);
  listener.expect(await framesOf(1, sines([500], 200)));
  listener.expect(await framesOf(3, sines([500], 200)));
  assert.ok(listener.listen(400).every((sample) => sample === 0));

  listener.setSpeaker(false);
  listener.command({ type: 'tone', tone: 'alert' });
  listener.expect(await framesOf(2, sines([500], 200)));
  listener.clock.advance(400);
  listener.setSpeaker(true);
  assert.ok(listener.listen(400).every((sample) => sample === 0));
  assert.deepEqual(listener.reported('heard'), []);
});

test('junk on one channel harms no other', async () => {
  const listener = await openEngine();
  listener.command({ type: 'mix', channels: { main: 1, side: 0.01 }, allCall: 1 });
  listener.floor('side', 1);
  listener.floor('main', 2);
  const junk = fc.record({
    transmission: fc.constant(1),
    sequence: fc.nat(2 ** 16 - 1),
    captureMs: fc.nat(),
    packet: fc.uint8Array({ maxLength: 600, size: 'max' }),
  });
  for (const frame of fc.sample(junk, { seed: 4, numRuns: 300 })) {
    listener.command({ type: 'frame', frame: writeFrame(frame) });
    listener.command({ type: 'frame', frame: frame.packet });
    listener.listen(10);
  }
  listener.expect(await framesOf(2, sines([900], 300)));
  const sound = listener.listen(3000);
  near(msOf(sound, 900), 300, 20);
  assert.ok(sound.every((sample) => Math.abs(sample) <= 1));
  assert.equal(listener.render(new Float32Array(BLOCK)), false);
});

test('after 50 to 500 ms of jitter and three 2 s stalls, a clean link is live within 1 s', async () => {
  const listener = await openEngine();
  const [CLEAN_FROM, MARK_AT] = [14_000, 15_000];
  const frames = await framesOf(1, sines([...Array(15).fill(500), 1300], 1000));
  const jitter = fc.sample(fc.noBias(fc.integer({ min: 50, max: 500 })), {
    seed: 5,
    numRuns: frames.length,
  });
  let arrival = 0;
  listener.floor('main', 1);
  listener.expect(frames, (ms) => {
    const stallEnd = [4000, 9000, CLEAN_FROM].find((end) => ms >= end - 2000 && ms < end) ?? 0;
    arrival = Math.max(arrival, stallEnd, ms + (ms < CLEAN_FROM ? jitter.pop() : 50));
    return arrival - ms;
  });
  listener.listen(MARK_AT);
  const delayMs =
    10 * levelsOf(listener.listen(1500), 1300).findIndex((level) => level > SPOKEN / 2) + 20;
  assert.ok(delayMs > 50 && delayMs < 200, `${delayMs} ms`);
});

test('every tone is audible, free of clicks, and unlike the others', async () => {
  const listener = await openEngine();
  const sounds = Object.entries(TONES).map(([tone, { notes }]) => {
    listener.command({ type: 'tone', tone });
    const sound = listener.listen(1500);
    for (const [hz] of notes) if (hz > 0) assert.ok(peak(sound, hz) > AUDIBLE, tone);
    assert.ok(
      sound.every((sample, i) => Math.abs(sample - (sound[i - 1] ?? 0)) < 0.13),
      tone,
    );
    return sound.reduce((sum, sample) => sum + Math.abs(sample));
  });
  assert.equal(new Set(sounds).size, sounds.length);
});
