import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInvite } from '@goodcheck/contracts/invites';
import config from '../playwright.config';
import { addCrew, addPerson } from '../support/crew';
import { expect, test } from './fixtures';

// Chromium's camera shows this file, in which one JPEG is a film of one frame.
const cameraView = join(tmpdir(), `goodcheck-camera-${process.pid}.mjpeg`);
const { launchOptions } = config.use;
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-video-capture=${cameraView}`],
  },
});
test.afterAll(() => rm(cameraView, { force: true }));

const button = (page, name) => page.getByRole('button', { name, exact: true });
const invite = ({ owner, hub }) =>
  owner.api.call(createInvite, { params: { id: hub.id }, body: { clientId: randomUUID() } });

test('check 2: a sixth person who opens a Free hub’s invite link sees “hub full”', async ({
  server,
  open,
}) => {
  const { url } = await invite(
    await addCrew(server, ['Key Grip', 'Gaffer', 'First AC', 'Set Medic']),
  );
  const page = await open({
    as: await addPerson(server, 'Day Player'),
    path: new URL(url).pathname,
  });
  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/hub full/i);
});

test('a link opened while signed out survives a restart and sign-in', async ({ server, open }) => {
  const { url } = await invite(await addCrew(server));
  const page = await open({ path: new URL(url).pathname });
  await expect(page.getByText('You are invited')).toBeVisible();

  await page.goto(server.url);
  await page.getByLabel('Email').fill('day.player@crew.test');
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page
    .getByLabel('Code', { exact: true })
    .fill(server.mailbox.codeFor('day.player@crew.test'));
  await page.getByLabel('Your name').fill('Day Player');
  await button(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();
  await button(page, 'Join').click();
  await expect(button(page, 'Push to talk')).toBeVisible();
});

test('the camera joins by the QR code on an admin’s screen, and asks no other host', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const admin = await open({ as: owner, hubId: hub.id, path: '/admin/invite' });
  await expect(admin.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await admin.screenshot({ path: cameraView, type: 'jpeg' });

  const origins = new Set();
  const page = await open({
    as: await addPerson(server, 'Day Player'),
    prepare: async (page) =>
      page.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await button(page, 'Join with code/QR').click();
  await button(page, 'Scan QR code').click();
  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();
  await button(page, 'Join').click();
  await expect(button(page, 'Push to talk')).toBeVisible();
  await expect(admin.getByText('1 joined')).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test('with the camera denied a code can be typed, and a revoked one says “invite expired”', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const admin = await open({
    as: owner,
    hubId: hub.id,
    path: '/admin/invite',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
  });
  const copied = async (what) => {
    await button(admin, `Copy ${what}`).click();
    await expect(admin.getByText(`${what} copied.`)).toBeVisible();
    return admin.evaluate(() => navigator.clipboard.readText());
  };
  const revoked = await copied('code');
  await admin.getByRole('button', { name: 'Revoke' }).click();
  await button(admin, 'Revoke').click();
  await button(admin, 'Make an invite').click();
  await admin.getByRole('radio', { name: '1 day' }).click();
  await expect(admin.getByRole('radio', { name: '1 day' })).toBeChecked();
  await admin.getByRole('button', { name: 'Limit uses' }).click();
  await admin.getByLabel('People who can join with it').fill('3');
  await button(admin, 'Save').click();
  await expect(admin.getByRole('button', { name: 'Limit uses 0 of 3 used' })).toBeVisible();
  const link = await copied('link');

  const page = await open({
    as: await addPerson(server, 'Day Player'),
    path: '/join',
    permissions: ['microphone'],
  });
  const enter = async (text) => {
    await page.getByLabel('Invite code or link').fill(text);
    await button(page, 'Continue').click();
  };
  await button(page, 'Scan QR code').click();
  await expect(page.getByText('camera permission denied')).toBeVisible();
  await enter(revoked.toLowerCase());
  await expect(page.getByText('invite expired')).toBeVisible();
  await enter(link);
  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();
});
