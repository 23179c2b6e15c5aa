import { getHub } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import { addCrew } from '../support/crew';
import { openDevice } from '../support/device';
import { expect, sizes, test } from './fixtures';
import { radioReady, talkButton } from './radio-controls';
import { hum, wireSound } from './sound';

const VOICE = 2400;
const button = (page, name) => page.getByRole('button', { name });
const shows = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

/** From the wizard's first step to a saved profile, with a key that can be held. */
async function enrol(page, key, mode, name) {
  await key.down();
  await key.up();
  await button(page, /^Use /).click();
  await shows(page, 'The microphone hears you');
  await key.down();
  await shows(page, 'Now let go');
  await key.up();
  await shows(page, `Suggested: ${mode}`);
  await button(page, 'Test it').click();
  await key.down();
  await shows(page, 'You are on air');
  await key.up();
  await shows(page, 'Good check');
  await page.getByLabel('Headset name').fill(name);
  await button(page, 'Save').click();
}

async function openWizard(open, options) {
  const page = await open({ ...options, prepare: wireSound });
  await radioReady(page);
  await hum(page, VOICE);
  await button(page, 'Settings').click();
  await button(page, 'Headset Wizard').click();
  await shows(page, 'Waiting for a press');
  return page;
}

test('check 11: the wizard saves a key’s code, and holding that key transmits after a restart', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const page = await openWizard(open, { as: owner, hubId: hub.id });
  const pedal = { down: () => page.keyboard.down('F9'), up: () => page.keyboard.up('F9') };
  await enrol(page, pedal, 'Hold', 'Foot switch');
  await button(page, 'Headsets and keys').click();
  await shows(page, 'F9 key · Hold');

  const peer = await openDevice(server.url, { as: members[0], hubId: hub.id });
  const talker = () => peer.station.radio.traffic.getState()[hub.channels[0].id]?.talker;
  try {
    await page.goto(server.url);
    await radioReady(page);
    await hum(page, VOICE);
    await pedal.down();
    await expect.poll(() => peer.audio.speaker.heard(VOICE)).toBe(true);
    await pedal.up();
    await expect.poll(talker).toBeUndefined();

    await pedal.down();
    await expect.poll(talker).toBeDefined();
    await page.evaluate(() => dispatchEvent(new Event('blur')));
    await expect.poll(talker).toBeUndefined();
  } finally {
    peer.close();
  }
});

test('a kiosk is set up from Hub Admin, outlasts a restart and its removal, and ends by PIN', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  await server.ctx.db.rows(`update memberships set role = 'admin' where role = 'member'`);
  const page = await open({ as: members[0], hubId: hub.id, path: '/admin' });
  await button(page, 'Kiosk setup').click();
  await page.getByLabel('Name on the radio').pressSequentially('Gate 2');
  await page.getByLabel('PIN', { exact: true }).fill('2468');
  await page.getByLabel('Repeat PIN').fill('2469');
  await button(page, 'Start kiosk mode').click();
  await shows(page, 'The PINs don’t match.');
  await page.getByLabel('Repeat PIN').fill('2468');
  await button(page, 'Start kiosk mode').click();
  await expect(talkButton(page)).toBeVisible();

  await page.goto(`${server.url}/settings/delete-account`);
  await radioReady(page);
  await expect(button(page, /Switch hub/)).toHaveCount(0);
  await button(page, 'Settings').click();
  await shows(page, 'No system lock');
  await expect(button(page, /Sign out|Delete account|Hub Admin/)).toHaveCount(0);
  async function unlockWith(pin) {
    await button(page, 'Exit kiosk mode').click();
    await page.getByLabel('Admin PIN').fill(pin);
    await page.keyboard.press('Enter');
  }
  await unlockWith('1111');
  await shows(page, 'That PIN is wrong.');
  await expect(page.getByLabel('Admin PIN')).toBeFocused();

  const kiosk = (await owner.api.call(getHub, { params: hub })).members.at(-1);
  expect(kiosk).toMatchObject({ displayName: 'Gate 2', shared: true });
  await owner.api.call(removeMember, { params: { id: hub.id, userId: kiosk.userId } });
  await shows(page, 'This kiosk is off the air');
  await unlockWith('2468');
  await expect(button(page, 'Send code')).toBeVisible();
});

test.describe('with the simulated devices', () => {
  test.use({ entry: 'dev' });
  const control = (page, name) => button(page.getByRole('toolbar'), name);

  test('the wizard gives a tap-only button toggle, and a Bluetooth button its own mode', async ({
    server,
    open,
  }) => {
    const { hub, owner } = await addCrew(server);
    const page = await openWizard(open, { as: owner, hubId: hub.id });
    await control(page, 'Play/pause').click();
    await button(page, 'Use Play/pause button').click();
    await control(page, 'Play/pause').click();
    await shows(page, 'Suggested: Toggle');

    await button(page, 'Choose another button').click();
    await button(page, 'Add a Bluetooth talk button').click();
    await button(page, 'Simulated talk button').click();
    const key = {
      async down() {
        await control(page, 'Talk button').hover();
        await page.mouse.down();
      },
      up: () => page.mouse.up(),
    };
    await enrol(page, key, 'Dedicated key', 'Belt button');
    await button(page, 'Headsets and keys').click();
    await shows(page, 'Connected · Dedicated key');
    await button(page, 'Remove Belt button').click();
    await button(page, /^Remove$/).click();
    await shows(page, 'Talk without the screen');
  });

  test('a camera is scanned, paired and mapped, and a compact radio shows its tally', async ({
    server,
    open,
  }) => {
    const { hub, owner, members } = await addCrew(server, ['First AC']);
    const page = await open({ as: members[0], hubId: hub.id, path: '/settings' });
    await button(page, 'Tally Setup').click();
    await button(page, 'Scan for cameras').click();
    await button(page, 'Simulated Blackmagic').click();
    await page.getByRole('radio', { name: '2 Camera' }).click();
    await button(page, 'Pair').click();
    await shows(page, 'A Cam · Standby');

    const rugged = await open({ as: owner, hubId: hub.id, viewport: sizes.compact });
    await expect(button(rugged, 'Tally. Standby: A Cam')).toBeVisible();
    await control(page, 'Roll').click();
    await button(rugged, 'Tally. Recording: A Cam').click();
    await shows(rugged, '2 Camera · First AC');
    await control(page, 'Camera off').click();
    await shows(rugged, 'A Cam · Unknown');
  });
});
