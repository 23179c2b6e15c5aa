import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createFakeBluetooth, createPeripheral, fromHex } from '@goodcheck/test/fakes/bluetooth';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import fc from 'fast-check';
import { blackmagic } from './blackmagic';
import { gopro } from './gopro';
import { sony } from './sony';
import { pairCamera, watchCamera } from './watch-camera';

const protocols = { blackmagic, gopro, sony };

const rolling = {
  blackmagic: 'FF 09 00 00 0A 01 01 02 02 00 40 00 02',
  gopro: '05 93 00 0A 01 01',
  sony: '02 D5 20',
};
const stopped = {
  blackmagic: 'FF 09 00 00 0A 01 01 02 00 00 40 00 02',
  gopro: '05 93 00 0A 01 00',
  sony: '02 D5 00',
};

/** Model, what the packets mean, the status that they bring if any, and the packets. */
const vectors = [
  ['blackmagic', 'recording', 'recording', rolling.blackmagic],
  ['blackmagic', 'stopped', 'standby', stopped.blackmagic],
  ['blackmagic', 'playback', 'standby', 'FF 09 00 00 0A 01 01 02 01 01 40 00 02'],
  ['blackmagic', 'a command to record', null, 'FF 05 00 00 0A 01 01 00 02 00 00 00'],
  [
    'blackmagic',
    'recording, after a padded message',
    'recording',
    `FF 05 00 00 01 01 01 02 04 00 00 00 ${rolling.blackmagic}`,
  ],
  ['gopro', 'our own registration', null, '02 53 0A'],
  ['gopro', 'registered while recording', 'recording', '05 53 00 0A 01 01'],
  ['gopro', 'recording', 'recording', rolling.gopro],
  ['gopro', 'stopped', 'standby', stopped.gopro],
  ['gopro', 'busy', null, '05 93 00 08 01 01'],
  ['gopro', 'a failed answer', null, '05 53 01 0A 01 01'],
  ['gopro', 'recording, in two packets', 'recording', '20 08 93 00 08 01', '80 01 0A 01 01'],
  ['gopro', 'recording, with a 16-bit length', 'recording', '40 00 05 93 00 0A 01 01'],
  ['sony', 'recording', 'recording', rolling.sony],
  ['sony', 'stopped', 'standby', stopped.sony],
  ['sony', 'focus', null, '02 3F 20'],
  ['sony', 'shutter', null, '02 A0 20'],
];

async function watch(model) {
  const camera = createPeripheral(model, 'Camera');
  const ports = { bluetooth: createFakeBluetooth(camera), clock: createManualClock() };
  const seen = {};
  await pairCamera(ports.bluetooth, camera.id);
  const stop = watchCamera(ports, camera.id, (reading) => Object.assign(seen, reading));
  await settle();
  async function pass(ms) {
    ports.clock.advance(ms);
    await settle();
  }
  return { camera, seen, stop, pass };
}

for (const [model, meaning, status, ...packets] of vectors) {
  test(`${model}: ${meaning} gives ${status ?? 'no change'}`, async () => {
    const { camera, seen } = await watch(model);
    for (const [before, first] of Object.entries({ recording: rolling, standby: stopped })) {
      [first[model], ...packets].forEach(camera.send);
      assert.equal(seen.status, status ?? before);
    }
  });
}

for (const [model, { createReader }] of Object.entries(protocols)) {
  test(`${model}: junk and cut-off packets say nothing, and spoil no later report`, () => {
    const report = fromHex(rolling[model]);
    const cutOff = fc.nat(report.length - 1).map((length) => report.slice(0, length));
    const junk = fc.oneof(fc.uint8Array({ maxLength: 244, size: 'max' }), fc.uint8Array(), cutOff);
    const property = fc.property(fc.array(junk), (packets) => {
      const read = createReader();
      for (const packet of packets) assert.equal(read(packet), undefined);
      assert.equal(read(report), true);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
}

test('a lost link is unknown, and the camera is found again when it is back', async () => {
  const { camera, seen, stop, pass } = await watch('sony');
  assert.deepEqual(seen, { connected: true, status: 'unknown' });
  camera.send(rolling.sony);
  camera.setOn(false);
  assert.deepEqual(seen, { connected: false, status: 'unknown' });

  await pass(5000);
  camera.setOn(true);
  await pass(5000);
  camera.send(stopped.sony);
  assert.deepEqual(seen, { connected: true, status: 'standby' });

  stop();
  await pass(5000);
  assert.equal(camera.subscribed(), false);
});

test('a camera is sent nothing but pairing, a request for status and keep-alives', async () => {
  const expected = {
    blackmagic: ['7fe8691d: 01'],
    gopro: ['b5f90076: 02530a', 'b5f90074: 035b0142', 'b5f90076: 02530a'],
    sony: [],
  };
  for (const [model, writes] of Object.entries(expected)) {
    const { camera, stop, pass } = await watch(model);
    await pass(3000);
    camera.setOn(false);
    camera.setOn(true);
    await pass(2000);
    stop();
    await pass(10_000);
    const written = camera.writes.map(
      ({ characteristic, bytes }) =>
        `${characteristic.slice(0, 8)}: ${Buffer.from(bytes).toString('hex')}`,
    );
    assert.deepEqual(written, writes);
  }
});

test('pairing says what is wrong with a device that is off, or is no camera', async () => {
  const camera = createPeripheral('gopro', 'Camera');
  const button = createPeripheral('pryme', 'Button');
  const bluetooth = createFakeBluetooth(camera, button);
  camera.setOn(false);
  await assert.rejects(pairCamera(bluetooth, camera.id), /did not pair/);
  await assert.rejects(pairCamera(bluetooth, button.id), /sends no tally/);
});
