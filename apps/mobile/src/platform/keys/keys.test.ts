import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeHandset } from '@goodcheck/test/fakes/handset';
import { createKeys } from './keys';

function open(codes) {
  const handset = createFakeHandset();
  const keys = createKeys(handset);
  const seen = [];
  keys.onKey(({ code, down }) => seen.push(`${code} ${down ? 'down' : 'up'}`));
  keys.claim(codes);
  const broadcast = (action, extras = {}, key = null) =>
    handset.emit('onBroadcast', { action, extras, key });
  return { handset, seen, broadcast };
}

const KNOX = 'com.samsung.android.knox.intent';
const knox = (code) => (down) => [
  `${KNOX}.action.HARD_KEY_REPORT`,
  { [`${KNOX}.extra.KEY_CODE`]: code, [`${KNOX}.extra.KEY_REPORT_TYPE`]: down ? '1' : '2' },
];
const handsFree = (text) => [
  'android.bluetooth.headset.action.VENDOR_SPECIFIC_HEADSET_EVENT',
  { 'android.bluetooth.headset.extra.VENDOR_SPECIFIC_HEADSET_EVENT_ARGS': text },
];

const makers = {
  sonim: (down) => [`com.sonim.intent.action.PTT_KEY_${down ? 'DOWN' : 'UP'}`],
  'sonim-mcx': (down) => [
    'com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY',
    { state: down ? '1' : '0' },
  ],
  xcover: knox('1015'),
  'xcover-top': knox('1079'),
  zebra: (down) => ['com.symbol.button.L2', {}, { code: 104, down, repeat: 0 }],
  'hands-free': (down) => handsFree(down ? 'TALK,1' : 'TALK,0'),
};

for (const [id, broadcastOf] of Object.entries(makers)) {
  test(`the ${id} broadcast is one key, down and up`, () => {
    const { seen, broadcast } = open('all');
    for (const down of [true, false]) broadcast(...broadcastOf(down));
    assert.deepEqual(seen, [`broadcast:${id} down`, `broadcast:${id} up`]);
  });
}

test('a battery report, a bare broadcast, a repeat and Back are not talk keys', () => {
  const { handset, seen, broadcast } = open('all');
  broadcast(...handsFree('BATTERY,4,5'));
  broadcast('com.symbol.button.L2');
  handset.emit('onKey', { code: 228, down: true, repeat: 1 });
  handset.emit('onKey', { code: 4, down: true, repeat: 0 });
  assert.deepEqual(seen, []);
});

test('play and pause are one button', () => {
  const { handset, seen } = open(['android:85']);
  for (const code of [126, 127]) handset.emit('onMediaKey', { code, down: true, repeat: 0 });
  assert.deepEqual(seen, ['android:85 down', 'android:85 down']);
});

test('only enrolled keys are taken from the system', () => {
  const { keptKeys, mediaKeys, broadcasts } = open(['android:228', 'broadcast:sonim']).handset
    .system;
  assert.deepEqual(keptKeys, [228]);
  assert.equal(mediaKeys, false);
  assert.deepEqual(broadcasts, [true, false].flatMap(makers.sonim));
});
