import { createRequire } from 'node:module';
import { updateChannel } from '@goodcheck/contracts/channels';
import { updateHub } from '@goodcheck/contracts/hubs';
import axe from 'axe-core';
import { addCrew } from '../support/crew';
import { post } from '../support/messages';
import { cameraPhoto, upload } from '../support/photos';
import { openSocket } from '../support/socket';
import { BURBANK } from '../support/weather';
import { expect, sizes } from './fixtures';
import { hold, radioReady, talkButton, talkFace } from './radio-controls';
import { test } from './with-weather';

// The app is CommonJS.
const { screenPaths, tabPaths } = createRequire(import.meta.url)(
  '@goodcheck/mobile/navigation/paths',
);

/** What the test runner and a browser with no graphics card say of themselves. */
const NOT_OURS = /blocked by Playwright|GL Driver Message|software WebGL/;

async function seriousFindings() {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    rules: { 'label-content-name-mismatch': { enabled: true } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Words and controls that reach past either side of the window. */
const overflowing = () =>
  [...document.querySelectorAll('[dir], [role], input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || Math.floor(right) > innerWidth;
    })
    .map(({ outerHTML }) => outerHTML);

/** As Back and Forward do, which is quicker than loading the app again. */
function visit(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('every screen fits 320 wide with the longest names, passes axe and logs nothing', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['M'.repeat(40)], { pro: true });
  const [{ id: channelId }] = hub.channels;
  await owner.api.call(updateHub, {
    params: { id: hub.id },
    body: { name: 'H'.repeat(60), ...BURBANK },
  });
  await owner.api.call(updateChannel, {
    params: { id: channelId },
    body: { name: 'W'.repeat(30) },
  });
  const imageKey = await upload(members[0], await cameraPhoto(400, 300));
  await post(members[0], hub.id, { channelId, imageKey, text: 'T'.repeat(200) });

  const logged = [];
  const page = await open({
    as: owner,
    hubId: hub.id,
    viewport: sizes.compact,
    reducedMotion: 'reduce',
    prepare: async (opening) =>
      opening.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
          logged.push(message.text());
      }),
  });
  await radioReady(page);
  await page.evaluate(axe.source);

  const title = page.getByRole('heading', { level: 1 });
  let lastTitle = '';
  for (const [name, path] of Object.entries({ ...tabPaths, ...screenPaths })) {
    await page.evaluate(visit, `/${path.replace(/:\w+Id\??/, channelId).replace('/:code?', '')}`);
    await expect(title, name).not.toHaveText(lastTitle);
    await expect(page.getByText(/^(Loading|Making) .*…$/), name).toHaveCount(0);
    lastTitle = await title.textContent();
    expect.soft(await page.evaluate(seriousFindings), name).toEqual([]);
    expect.soft(await page.evaluate(overflowing), name).toEqual([]);
    expect.soft(logged.splice(0), name).toEqual([]);
  }

  await test.step('with reduced motion, nothing spins', async () => {
    await page.route('**/v1/**', () => undefined);
    await page.evaluate(visit, '/search');
    await page.getByRole('textbox', { name: 'Search messages' }).fill('marks');
    await expect(page.getByText('Searching…')).toBeVisible();
    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  });
});

test('the talk button keeps its name and passes axe, whatever it shows', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
  const [{ id: channelId }] = hub.channels;
  const page = await open({ as: owner, hubId: hub.id });
  const grip = await openSocket(server, members[0], hub.id);
  await grip.tune(channelId);
  await radioReady(page);
  await page.evaluate(axe.source);
  const flip = (name) => page.getByRole('switch', { name }).click();
  async function shows(words) {
    await expect(talkFace(page)).toContainText(words);
    await expect(talkButton(page)).toHaveAccessibleName('Push to talk');
    expect.soft(await page.evaluate(seriousFindings), words).toEqual([]);
  }

  const press = grip.press(channelId);
  press.keepSpeaking();
  await shows('Listening');
  press.release();
  await shows('Push to talk');
  await hold(talkButton(page));
  await shows('Talking');
  await page.mouse.up();
  await radioReady(page);
  await flip('Latch');
  await shows('Tap to talk');
  await talkButton(page).click();
  await shows('Tap to stop');
  await talkButton(page).click();
  await radioReady(page);
  await flip('All Call');
  await shows('Hold to call all channels');
  await flip('Radio power');
  await shows('Tap to turn the radio on');
});

test('a call passes axe, and so does a sheet over it', async ({ server, open }) => {
  const { hub, owner } = await addCrew(server, ['Key Grip']);
  const page = await open({ as: owner, hubId: hub.id, path: '/people' });
  await radioReady(page);
  await page.evaluate(axe.source);
  for (const [control, name] of [
    ['Whisper Key Grip', 'Call'],
    ['Speaker', 'Sound through'],
  ]) {
    await page.getByRole('button', { name: control }).press('Enter');
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    expect.soft(await page.evaluate(seriousFindings), name).toEqual([]);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Speaker' })).toBeFocused();
});

test('Radio and its sheets stay open while the layout changes', async ({ server, open }) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({ as: owner, hubId: hub.id });
  const [more, radioTab] = [
    page.getByLabel('More', { exact: true }),
    page.getByRole('tab', { name: 'Radio' }),
  ];
  for (const name of ['Monitor', 'Network']) {
    await page.getByRole('button', { name }).click();
    for (const size of ['compact', 'wide', 'phone']) {
      await page.setViewportSize(sizes[size]);
      await expect(more).toHaveCount(size === 'compact' ? 1 : 0);
      await expect(radioTab).toHaveCount(size === 'wide' ? 0 : 1);
    }
    await page.getByRole('dialog', { name }).getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('the keyboard reaches tabs, switches, choices and sheets, and shows where it is', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({ as: owner, hubId: hub.id });
  await radioReady(page);

  async function enter(role, name) {
    const control = page.getByRole(role, { name });
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.and(page.locator(':focus')).count()).toBe(1);
    }).toPass({ intervals: [0] });
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press('Enter');
    return control;
  }

  await expect(await enter('tab', 'People')).toHaveAttribute('aria-selected', 'true');
  await expect(await enter('switch', 'Busy')).toBeChecked();
  await enter('button', 'Settings');
  await expect(await enter('radio', 'Light')).toBeChecked();
  const signOut = await enter('button', 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(signOut).toBeFocused();
});
