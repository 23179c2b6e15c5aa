import { listCalls, RING_MS } from '@goodcheck/contracts/calls';
import { addCrew } from '../support/crew';
import { startProxy } from '../support/proxy';
import { expect, test } from './fixtures';
import { AUDIBLE, hum, levelNow, peakLevel, wireSound } from './sound';

const RING_HZ = 1319;

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Keeps every camera track and peer connection that the page opens. */
async function prepare(page) {
  await wireSound(page);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    Object.assign(window, { cameras: [], paths: [] });
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.cameras.push(...stream.getVideoTracks());
      return stream;
    };
    const { addTrack } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.addTrack = function (...args) {
      window.paths.push(this);
      return addTrack.apply(this, args);
    };
  });
}

const camerasOn = (page) =>
  page.evaluate(() => window.cameras.filter(({ readyState }) => readyState === 'live').length);

async function seesMovement(page, name) {
  const frames = new Set();
  const grab = (video) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
    canvas.getContext('2d').drawImage(video, 0, 0, 64, 36);
    return canvas.toDataURL();
  };
  await expect
    .poll(async () => frames.add(await page.getByLabel(name).evaluate(grab)).size, {
      intervals: [100],
    })
    .toBeGreaterThan(3);
}

async function hears(listener, talker, hz) {
  await hum(talker, hz);
  await expect.poll(() => levelNow(listener, hz)).toBeGreaterThan(AUDIBLE);
}

test('Live-Sight carries sound and picture both ways, through a mute, a flip and a dropped socket', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const proxy = await startProxy(server.port);
  const a = await open({ as: owner, hubId: hub.id, path: '/people', prepare });
  const b = await open({
    as: members[0],
    hubId: hub.id,
    path: '/settings',
    origin: proxy.url,
    prepare,
  });
  await expect(a.getByRole('listitem').filter({ hasText: 'Key Grip' })).toContainText(
    'Online · 1 Production',
  );

  await button(a, 'Live-Sight Key Grip').click();
  await button(b, 'Accept').click();
  await hears(b, a, 700);
  await hears(a, b, 950);
  await seesMovement(a, 'Key Grip’s camera');
  await seesMovement(b, 'First AD’s camera');

  await a.getByRole('switch', { name: 'Mute' }).click();
  await expect.poll(() => levelNow(b, 700)).toBeLessThan(AUDIBLE);
  await a.getByRole('switch', { name: 'Mute' }).click();
  await button(a, 'Flip').click();
  await expect.poll(() => a.evaluate(() => window.cameras.length)).toBe(2);
  await seesMovement(b, 'First AD’s camera');
  expect(await camerasOn(a)).toBe(1);

  const routeName = () =>
    a.evaluate(() => /ice-ufrag:.+/.exec(window.paths[0].remoteDescription.sdp)[0]);
  const firstRoute = await routeName();
  proxy.cut();
  proxy.restore();
  await expect.poll(routeName).not.toBe(firstRoute);
  await hears(b, a, 1500);

  await button(b, 'Hang up').click();
  await a.getByRole('tab', { name: 'Calls' }).click();
  await expect(a.getByText(/^\d+ (sec|min) · /)).toBeVisible();
  expect([await camerasOn(a), await camerasOn(b)]).toEqual([0, 0]);

  await test.step('a second Enter on Accept does not hang up, and a reload does', async () => {
    await a.getByRole('tab', { name: 'People' }).click();
    await button(a, 'Whisper Key Grip').click();
    await button(b, 'Accept').press('Enter');
    await expect(b.locator(':focus')).toContainText('Whisper · Harbor Lights');
    await b.keyboard.press('Enter');
    await expect(a.getByRole('timer')).toBeVisible();
    b.once('dialog', (question) => question.accept());
    await b.reload();
    await expect
      .poll(async () => (await owner.api.call(listCalls)).items[0])
      .toMatchObject({ kind: 'voice', state: 'ended', reason: null });
    await expect(button(a, 'Hang up')).toBeHidden();
  });
  await proxy.close();
});

test('check 8: an unanswered Whisper rings full-screen and by notification, and is logged as missed', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const a = await open({ as: owner, hubId: hub.id, path: '/people' });
  const b = await open({
    as: members[0],
    hubId: hub.id,
    prepare,
    permissions: ['microphone', 'notifications'],
    serviceWorkers: 'allow',
  });
  const tray = () =>
    b.evaluate(async () => {
      const shown = await (await navigator.serviceWorker.ready).getNotifications();
      return shown.map(({ title, body }) => `${title}: ${body}`);
    });
  await b.getByRole('switch', { name: 'Radio' }).click();
  expect(await tray()).toEqual([]);
  await b.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await button(a, 'Whisper Key Grip').click();
  await expect(b.getByRole('dialog')).toContainText('First AD');
  expect(await b.getByRole('dialog').boundingBox()).toEqual({ x: 0, y: 0, ...b.viewportSize() });
  await expect.poll(() => peakLevel(b, RING_HZ)).toBeGreaterThan(AUDIBLE);
  await expect.poll(tray).toEqual(['First AD: Incoming Whisper']);

  server.clock.advance(RING_MS);
  await expect(a.getByText('No answer')).toBeVisible();
  await b.getByRole('tab', { name: 'Calls, 1 new' }).click();
  await expect(b.getByText(/^Missed · /)).toBeVisible();
  await expect(b.getByRole('tab', { name: 'Calls', exact: true })).toBeVisible();
  await expect.poll(tray).toEqual([]);
  await button(b, 'Whisper First AD').click();
  await button(a, 'Decline').click();
  await expect(b.getByRole('dialog')).toContainText('Declined');
});

test('a busy member is not rung, and one with no camera can go on by voice', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const place = { hubId: hub.id, path: '/people', prepare };
  const a = await open({ as: owner, ...place });
  const b = await open({ as: members[0], ...place, permissions: ['microphone'] });

  await b.getByRole('switch', { name: 'Set busy' }).click();
  await expect(a.getByText('Busy · 1 Production')).toBeVisible();
  await button(a, 'Live-Sight Key Grip').click();
  await expect(a.getByRole('dialog')).toContainText('Busy');
  await b.getByRole('switch', { name: 'Busy' }).click();
  await expect(b.getByText('Busy · 1 Production')).toBeHidden();

  await button(a, 'Call again').click();
  await button(b, 'Accept').click();
  await button(b, 'Go on by voice').click();
  await hears(a, b, 950);
  await seesMovement(b, 'First AD’s camera');
});
