import { updateChannel } from '@goodcheck/contracts/channels';
import { listChannelMessages } from '@goodcheck/contracts/messages';
import { addCrew } from '../support/crew';
import { fillThread, post } from '../support/messages';
import { cameraPhoto, describePhoto, download, upload } from '../support/photos';
import { startProxy } from '../support/proxy';
import { keepApart } from './apart';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const bubble = (page, hasText) => page.getByRole('article').filter({ hasText });
const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'set.jpg', mimeType: 'image/jpeg', buffer });
}

async function setUp(server) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const channelId = hub.channels[1].id;
  const inThread = { hubId: hub.id, path: `/messages/${channelId}` };
  return {
    hubId: hub.id,
    owner,
    grip: members[0],
    channelId,
    otherId: hub.channels[0].id,
    inThread,
  };
}

test('check 7: a text sent offline shows queued, then sent, with one copy on the other device', async ({
  server,
  open,
}) => {
  const { owner, grip, inThread } = await setUp(server);
  const proxy = await startProxy(server.port);
  const [sender, reader] = await Promise.all([
    open({ as: grip, origin: proxy.url, prepare: keepApart, ...inThread }),
    open({ as: owner, ...inThread }),
  ]);
  await expect(sender.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await expect(sender.getByRole('status', { name: 'Radio' })).toContainText('Channel clear');

  proxy.cut();
  await composer(sender).fill('Two fresh batteries');
  await button(sender, 'Send').click();
  await expect(bubble(sender, 'Two fresh batteries')).toBeVisible();
  await expect(sender.getByText('Queued', { exact: true })).toBeVisible();
  await expect(bubble(reader, 'Two fresh batteries')).toHaveCount(0);

  proxy.restore();
  await expect(sender.getByText('· Sent')).toBeVisible();
  for (const page of [sender, reader])
    await expect(bubble(page, 'Two fresh batteries')).toHaveCount(1);
  await proxy.close();
});

test('a mention is drafted, sent, counted, read, reacted to, and hidden with its channel', async ({
  server,
  open,
}) => {
  const { hubId, owner, grip, channelId, inThread } = await setUp(server);
  const [sender, reader] = await Promise.all([
    open({ as: owner, ...inThread }),
    open({
      as: grip,
      hubId,
      path: '/hubs',
      permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    }),
  ]);
  await composer(sender).fill('<b>Marks</b> at https://example.com/24b @gr');
  await sender.reload();
  await button(sender, 'Mention Key Grip').click();
  await sender.keyboard.type('ok?\n');
  const text = '<b>Marks</b> at https://example.com/24b @Key Grip ok?';

  await expect(reader.getByRole('listitem').getByText('1', { exact: true })).toBeVisible();
  await button(reader, 'Back').click();
  await reader.getByRole('tab', { name: 'Messages, 1 new' }).click();
  await reader.getByRole('button', { name: /Camera.*1 unread, mentions you/ }).click();
  await expect(reader.getByText('New', { exact: true })).toBeVisible();
  await expect(bubble(reader, text).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/24b',
  );

  const corner = { x: 12, y: 12 };
  await bubble(reader, text).hover({ position: corner });
  await reader.mouse.down();
  await expect(reader.getByRole('dialog')).toBeVisible();
  await reader.mouse.up();
  await reader.getByRole('checkbox', { name: '👀' }).click();
  await sender.getByRole('checkbox', { name: '👀 1' }).click({ button: 'right' });
  await expect(sender.getByRole('dialog')).toContainText('Key Grip');
  await bubble(reader, text).press('Enter');
  await button(reader, 'Copy text').click();
  await expect.poll(() => reader.evaluate(() => navigator.clipboard.readText())).toBe(text);

  await owner.api.call(updateChannel, {
    params: { id: channelId },
    body: { restricted: true, memberIds: [] },
  });
  await expect(reader.getByText('This thread is closed to you')).toBeVisible();
  await expect(reader.getByText('Marks')).toHaveCount(0);
});

test('a photo is made upright, small and untagged on the device, and outlives a restart', async ({
  server,
  open,
}) => {
  const { owner, grip, channelId, inThread } = await setUp(server);
  const page = await open({ as: grip, ...inThread });
  await page.route('**/v1/media', (route) => route.abort());
  await button(page, 'Add photo').click();
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'can’t open that picture',
  );
  await choosePhoto(page, await cameraPhoto(4032, 3024, 7));
  const attempt = page.waitForRequest('**/v1/media');
  await button(page, 'Send').click();
  const prepared = { width: 2048, height: 1536, upright: true, tagged: false };
  expect(await describePhoto((await attempt).postDataBuffer())).toEqual(prepared);

  await page.reload();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await expect(button(page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 2048);
  await page.unrouteAll();
  await expect(page.getByText('· Sent')).toBeVisible();
  const { items } = await owner.api.call(listChannelMessages, {
    params: { id: channelId },
    query: {},
  });
  expect(items).toHaveLength(1);
  expect(await describePhoto(await download(owner, items[0].imageKey))).toEqual(prepared);

  await button(page, 'Photo').click();
  const picture = page.getByRole('dialog').locator('img').last();
  await expect(picture).toHaveJSProperty('naturalWidth', 2048);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBe(2 * 390);
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await picture.boundingBox()).x).toBeLessThan(-390 / 2);
});

test('a thread or photo that fails to load says so, and recovers', async ({ server, open }) => {
  const { hubId, owner, grip, channelId, inThread } = await setUp(server);
  const page = await open({
    as: grip,
    ...inThread,
    prepare: (opening) => opening.route('**/threads', (route) => route.abort()),
  });
  await expect(page.getByText('Can’t load messages')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.route('**/v1/media/**', (route) => route.abort());
  await post(owner, hubId, {
    channelId,
    imageKey: await upload(owner, await cameraPhoto(800, 600)),
  });
  await button(page, 'Photo').click();
  const retry = page.getByRole('dialog').getByRole('button', { name: 'Try again' });
  await expect(retry).toContainText('The photo didn’t load.');
  await page.unrouteAll();
  await retry.click();
  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await expect(retry).toBeHidden();
});

test('a profile picture is set and removed in Settings', async ({ server, open }) => {
  const { hubId, grip } = await setUp(server);
  const page = await open({ as: grip, hubId, path: '/settings' });
  const picture = button(page, 'Change profile picture');
  await picture.click();
  await choosePhoto(page, await cameraPhoto(200, 200));
  await expect(picture.locator('..').locator('img')).toHaveJSProperty('naturalWidth', 200);
  await picture.click();
  await button(page, 'Remove picture').click();
  await expect(picture.locator('..').locator('img')).toHaveCount(0);
});

test('a search hit opens deep in its thread, which pages both ways', async ({ server, open }) => {
  const { hubId, owner, grip, channelId, otherId } = await setUp(server);
  await fillThread(server, await post(owner, hubId, { channelId, text: 'Grúa for sc.24B' }), 900);
  await post(grip, hubId, {
    channelId: otherId,
    text: `${'Shot\n'.repeat(60)}https://example.com/end`,
  });
  const page = await open({ as: grip, hubId, path: '/search' });
  await page.getByRole('textbox', { name: 'Search messages' }).fill('grua');
  await page.getByText('Grúa', { exact: true }).click();
  await expect(bubble(page, 'Grúa')).toBeInViewport();

  async function scrollUntil(step, take) {
    await page.getByRole('group', { name: 'Messages in Camera' }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, step);
      expect(await bubble(page, take).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
    expect(await page.getByRole('article').count()).toBeLessThan(80);
  }
  await scrollUntil(1500, /Take 1\d\d/);
  await button(page, 'Jump to newest').click();
  await expect(bubble(page, 'Take 900')).toBeInViewport();
  await post(owner, hubId, { channelId, text: 'Moving on' });
  await expect(bubble(page, 'Moving on')).toBeInViewport();

  await page.goto(`${server.url}/messages/${channelId}?seq=260`);
  await expect(bubble(page, 'Take 260')).toBeInViewport();
  await scrollUntil(-1500, /Take 1\d\d/);

  await test.step('a read thread opens at the end of a long last message', async () => {
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Messages' }).click();
    await page.getByRole('button', { name: /Production.*Shot/ }).click();
    await expect(bubble(page, 'Shot').getByRole('link')).toBeInViewport();
  });
});
