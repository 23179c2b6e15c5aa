import { MONITOR_VOLUME } from '@goodcheck/client/radio/tuner';
import { TONES } from '@goodcheck/client/voice/tones';
import { ENCODED_BYTES } from '../support/audio-traces';
import { addCrew } from '../support/crew';
import { expect, sizes, test } from './fixtures';
import {
  dial,
  hold,
  playsAt,
  radioReady,
  radioStatus,
  talkButton,
  talkFace,
} from './radio-controls';
import { AUDIBLE, hum, peakLevel, wireSound } from './sound';
import { storedIn } from './storage';

const [A_HZ, B_HZ] = [700, 1000];

/** The owner's and the members' radios, each with its own options. */
async function openRadios({ server, open }, devices, plan = {}) {
  const names = ['Key Grip', 'Gaffer'].slice(0, devices.length - 1);
  const { hub, owner, members } = await addCrew(server, names, plan);
  const pages = await Promise.all(
    [owner, ...members].map((as, at) =>
      open({ as, hubId: hub.id, prepare: wireSound, ...devices[at] }),
    ),
  );
  for (const page of pages) await radioReady(page);
  await hum(pages[0], A_HZ);
  await hum(pages[1], B_HZ);
  return pages;
}

test('check 3: B hears A and sees their name, and B’s press is refused with a tone', async ({
  server,
  open,
}) => {
  const [a, b] = await openRadios({ server, open }, [{}, {}]);
  await expect(a.getByText('1 listening')).toBeVisible();

  await hold(talkButton(a));
  await playsAt(b, A_HZ, 1);
  await expect(radioStatus(b)).toHaveText('First AD');
  await expect(radioStatus(a)).toContainText('Reaching 1 of 1');
  await expect(talkFace(a)).toContainText(/0:\d\d left/);

  await hold(talkButton(b));
  await expect(radioStatus(b)).toHaveText('Channel busy: First AD');
  await expect.poll(() => peakLevel(b, TONES.refused.notes[0][0])).toBeGreaterThan(AUDIBLE);

  await a.mouse.up();
  await playsAt(b, A_HZ, 0);
  await expect(talkFace(b)).toContainText('Push to talk');
  expect(await peakLevel(a, B_HZ)).toBeLessThan(AUDIBLE);

  for (const page of [a, b]) {
    const { items, ...binary } = await storedIn(page);
    expect(binary, 'no audio is stored').toEqual({ records: 0, responses: 0 });
    expect(JSON.stringify(items)).not.toMatch(ENCODED_BYTES);
  }
});

test('check 4: a monitored channel plays quieter and lights its chip', async ({ server, open }) => {
  const [a, b] = await openRadios({ server, open }, [{}, { viewport: sizes.compact }]);
  await b.getByRole('button', { name: 'Monitor channels' }).click();
  await b.getByRole('switch', { name: 'Camera' }).click();
  await b.getByRole('button', { name: 'Close' }).click();
  const chip = b.getByRole('button', { name: 'Reply on 2 Camera' });
  const unlit = await chip.evaluate((element) => getComputedStyle(element).backgroundColor);

  await dial(a).press('ArrowUp');
  await hold(talkButton(a));
  await playsAt(b, A_HZ, MONITOR_VOLUME);
  await expect(chip).toHaveAccessibleName('Reply on 2 Camera, First AD is talking');
  await expect(chip).not.toHaveCSS('background-color', unlit);

  await test.step('its volume can be lowered, and survives a restart', async () => {
    await b.getByRole('button', { name: 'Monitor channels' }).click();
    await b.getByRole('button', { name: 'Quieter: Camera' }).click({ clickCount: 2 });
    await playsAt(b, A_HZ, 0.2);
    await b.reload();
    await playsAt(b, A_HZ, 0.2);
  });

  await test.step('holding the chip replies without turning the dial', async () => {
    await a.mouse.up();
    await expect(chip).toHaveCSS('background-color', unlit);
    await hum(b, B_HZ);
    await hold(chip);
    await playsAt(a, B_HZ, 1);
    await expect(dial(b)).toHaveAttribute('aria-valuetext', '1 Production');
  });
});

test('a Latch can be stopped on any screen, and leaving the page asks first', async ({
  server,
  open,
}) => {
  const [a, b] = await openRadios({ server, open }, [{}, {}], { pro: true });
  await a.getByRole('switch', { name: 'Latch' }).click();
  await talkButton(a).click();
  await a.getByRole('tab', { name: 'Messages' }).click();
  await a.getByRole('button', { name: /Production/ }).click();
  await expect(a.getByRole('textbox')).toBeVisible();
  await expect(talkButton(a)).toHaveCount(1);
  await a.getByRole('button', { name: 'Search messages' }).click();

  const question = a.waitForEvent('dialog');
  await a.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await expect(radioStatus(a)).toContainText('Reaching 1 of 1');

  await talkButton(a).click();
  await radioReady(b);
  await expect(talkButton(a)).toHaveCount(0);
});

test('check 5: an admin’s All Call is heard on every channel', async ({ server, open }) => {
  const [a, b, c] = await openRadios({ server, open }, [{}, {}, {}], { pro: true });
  await expect(b.getByRole('switch', { name: 'All Call' })).toHaveCount(0);
  await dial(b).press('ArrowUp');
  await dial(c).press('ArrowDown');
  await b.getByRole('switch', { name: 'Latch' }).click();
  await talkButton(b).click();
  await expect(radioStatus(b)).toContainText('Latched on air');
  await expect(b.getByText('On air', { exact: true })).toBeVisible();

  const allCall = a.getByRole('switch', { name: 'All Call' });
  await allCall.click();
  await hold(talkButton(a));
  await expect(radioStatus(b)).toHaveText('Cut off by All Call: First AD');
  await playsAt(b, A_HZ, 1);
  await playsAt(c, A_HZ, 1);
  await expect(radioStatus(c)).toHaveText(/First AD.*All Call/);
  await expect(radioStatus(a)).toContainText('Reaching 2 of 2');

  await a.mouse.up();
  await expect(allCall).not.toBeChecked();
  await expect(b.getByRole('switch', { name: 'Latch' })).not.toBeChecked();
  await expect(radioStatus(c)).toContainText('Last: First AD, just now');
});
