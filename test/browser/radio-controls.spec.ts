import { addCrew } from '../support/crew';
import { openSocket } from '../support/socket';
import { expect, sizes, test } from './fixtures';
import { dial, hold, radioReady, radioStatus, talkButton, talkFace } from './radio-controls';

/** A is on the page. B is a bare socket on the same channel. */
async function openPair({ server, open }, device = {}) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
  const page = await open({ as: owner, hubId: hub.id, ...device });
  const b = await openSocket(server, members[0], hub.id);
  await b.tune(hub.channels[0].id);
  await radioReady(page);
  const taken = () => b.next('floor.state', ({ talkerId }) => talkerId);
  const freed = () => b.next('floor.state', ({ talkerId }) => !talkerId);
  return { page, b, taken, freed };
}

/** A point on a round control, clockwise from the top, and as a share of its width from the centre. */
async function pointOn(control, degrees = 0, reach = 0) {
  const { x, y, width } = await control.boundingBox();
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x + width * (0.5 + reach * Math.sin(angle)),
    y: y + width * (0.5 - reach * Math.cos(angle)),
  };
}

function exposeSpeaker() {
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      Object.assign(window, { speaker: this });
    }
  };
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('a touch holds through drift and a second finger, and lets go when it is taken away', async ({
  server,
  open,
}) => {
  const { page, b, taken, freed } = await openPair(
    { server, open },
    { hasTouch: true, isMobile: true },
  );
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const thumb = { id: 1, ...(await pointOn(talkButton(page))) };
  const drifted = { ...thumb, y: thumb.y - 40 };
  const stray = { id: 2, ...(await pointOn(dial(page), 72, 0.4)) };

  await touch('touchStart', thumb);
  await taken();
  await touch('touchMove', drifted);
  await touch('touchStart', drifted, stray);
  await touch('touchEnd', stray);
  await expect.poll(() => b.frames.at(-1)?.captureMs ?? 0).toBeGreaterThan(5000);
  expect(new Set(b.frames.map(({ transmission }) => transmission)).size).toBe(1);
  expect(thumb).toMatchObject(await pointOn(talkButton(page)));
  await touch('touchCancel');
  await freed();

  const upsets = {
    'a dialog': [
      () => page.getByRole('button', { name: 'Monitor channels' }).dispatchEvent('click'),
      () => page.getByRole('button', { name: 'Close' }).click(),
    ],
    'another screen': [
      () => page.getByRole('button', { name: 'Settings' }).dispatchEvent('click'),
      () => page.getByRole('button', { name: 'Back' }).click(),
    ],
    'the background': [() => setVisibility(page, 'hidden'), () => setVisibility(page, 'visible')],
  };
  for (const [name, [upset, undo]] of Object.entries(upsets)) {
    await test.step(name, async () => {
      await touch('touchStart', thumb);
      await taken();
      await upset();
      await freed();
      await touch('touchCancel');
      await undo();
      await radioReady(page);
    });
  }
});

test('Space and the talk bar talk from other screens, and a text field keeps its spaces', async ({
  server,
  open,
}) => {
  const { page, b, taken, freed } = await openPair({ server, open });
  await hold(talkButton(page));
  await taken();
  await page.getByRole('tab', { name: 'Messages' }).dispatchEvent('click');
  await freed();
  await page.mouse.up();

  await hold(talkButton(page));
  await taken();
  await page.mouse.up();
  await freed();

  const search = page.getByRole('button', { name: 'Search' });
  await search.focus();
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('Space');
  await taken();
  await page.keyboard.up('Space');
  await freed();

  await search.click();
  await page.getByRole('textbox').pressSequentially('a b');
  await expect(page.getByRole('textbox')).toHaveValue('a b');
  await b.flush();
  expect(b.all('floor.state').filter(({ talkerId }) => talkerId)).toHaveLength(3);
});

test('the dial turns by tap, drag, wheel and keys, and not while on air', async ({
  server,
  open,
}) => {
  const { page } = await openPair({ server, open }, { viewport: sizes.compact });
  const isOn = (order) => expect(dial(page)).toHaveAttribute('aria-valuenow', String(order));
  async function moveTo(degrees) {
    const { x, y } = await pointOn(dial(page), degrees, 0.4);
    await page.mouse.move(x, y);
  }

  await moveTo(108);
  await page.mouse.down();
  for (let degrees = 99; degrees >= 0; degrees -= 9) await moveTo(degrees);
  await page.mouse.up();
  await isOn(4);
  await dial(page).getByText('9').click();
  await isOn(9);
  await page.mouse.wheel(0, 100);
  await isOn(10);
  await dial(page).press('ArrowRight');
  await isOn(1);

  await hold(talkButton(page));
  await expect(dial(page)).toBeDisabled();
  await page.keyboard.press('ArrowRight');
  await page.mouse.up();
  await radioReady(page);
  await isOn(1);
  for (const control of await page.getByRole('button').or(page.getByRole('switch')).all()) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('the radio says why it cannot talk, and leads to the remedy', async ({ server, open }) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({
    as: owner,
    hubId: hub.id,
    permissions: [],
    prepare: (page) => page.addInitScript(exposeSpeaker),
  });
  await page.getByRole('button', { name: /microphone is blocked/ }).click();
  await page.context().grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await radioReady(page);

  const asleep = talkFace(page).filter({ hasText: 'Tap to turn the radio on' });
  await page.getByRole('switch', { name: 'Radio power' }).click();
  await asleep.click();
  await radioReady(page);

  // A radio that is still turning on wakes its speaker once more when the microphone has opened.
  await expect(async () => {
    await page.evaluate('speaker.suspend()');
    await asleep.click({ timeout: 3000 });
  }).toPass();
  await radioReady(page);

  await server.stop();
  await expect(radioStatus(page)).toContainText('No connection');
  await server.start();
  await radioReady(page);

  await expect(page.getByRole('button', { name: 'Invite crew' })).toBeVisible();
  await page.getByRole('switch', { name: 'Latch' }).click();
  await expect(page.getByText('Latch needs the Pro plan.')).toBeVisible();
});
