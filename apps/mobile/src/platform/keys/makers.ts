import type { HandsetEvents } from '../handset/port';

type Broadcast = HandsetEvents['onBroadcast'];

/** A talk key that a maker's firmware announces by broadcast, with the screen off too. */
interface BroadcastKey {
  name: string;
  actions: string[];
  category?: string;
  /** Whether the key is down, or undefined if the broadcast is about something else. */
  read: (broadcast: Broadcast) => boolean | undefined;
}

const actionPair = (name: string, down: string, up: string): BroadcastKey => ({
  name,
  actions: [down, up],
  read: ({ action }) => action === down,
});

const carriesKeyEvent = (name: string, ...actions: string[]): BroadcastKey => ({
  name,
  actions,
  read: ({ key }) => key?.down,
});

const meaning = (value: string | undefined, down: string, up: string) =>
  value === down || value === up ? value === down : undefined;

const KNOX = 'com.samsung.android.knox.intent';
const xcover = (name: string, keyCode: string): BroadcastKey => ({
  name,
  actions: [`${KNOX}.action.HARD_KEY_REPORT`],
  read: ({ extras }) =>
    extras[`${KNOX}.extra.KEY_CODE`] === keyCode
      ? meaning(extras[`${KNOX}.extra.KEY_REPORT_TYPE`], '1', '2')
      : undefined,
});

/** The ids are saved in headset profiles, so a row keeps its id for good. */
export const broadcastKeys: Record<string, BroadcastKey> = {
  sonim: actionPair(
    'Sonim PTT key',
    'com.sonim.intent.action.PTT_KEY_DOWN',
    'com.sonim.intent.action.PTT_KEY_UP',
  ),
  'sonim-mcx': {
    name: 'Sonim PTT key',
    actions: ['com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY'],
    read: ({ extras }) => meaning(extras.state, '1', '0'),
  },
  xcover: xcover('XCover side key', '1015'),
  'xcover-top': xcover('XCover top key', '1079'),
  kyocera: carriesKeyEvent(
    'Kyocera PTT key',
    'com.kyocera.intent.action.PTT_BUTTON',
    'com.kyocera.android.intent.action.PTT_BUTTON',
  ),
  zebra: carriesKeyEvent('Zebra PTT key', 'com.symbol.button.L2'),
  honeywell: carriesKeyEvent(
    'Honeywell PTT key',
    'com.honeywell.intent.action.AUDIO_PTT_STATE_CHANGE',
  ),
  kodiak: carriesKeyEvent('PTT key', 'com.kodiak.intent.action.PTT_BUTTON'),
  runbo: actionPair('Runbo PTT key', 'com.runbo.ptt.key.down', 'com.runbo.ptt.key.up'),
  // RugGear, and many network radios.
  generic: actionPair('PTT key', 'android.intent.action.PTT.down', 'android.intent.action.PTT.up'),
  zello: actionPair('PTT key', 'com.zello.ptt.down', 'com.zello.ptt.up'),
  // Inrico and Pryme speaker microphones.
  'hands-free': {
    name: 'Speaker mic PTT key',
    actions: ['android.bluetooth.headset.action.VENDOR_SPECIFIC_HEADSET_EVENT'],
    category: 'android.bluetooth.headset.intent.category.companyid.85',
    read: ({ extras }) =>
      meaning(
        extras['android.bluetooth.headset.extra.VENDOR_SPECIFIC_HEADSET_EVENT_ARGS'],
        'TALK,1',
        'TALK,0',
      ),
  },
};
