import { TONES } from '@goodcheck/client/voice/tones';
import { addCrew } from '../support/crew';
import { cameraPhoto } from '../support/photos';
import { expect, test } from './fixtures';
import { hold, playsAt, radioReady, radioStatus, talkButton } from './radio-controls';
import { AUDIBLE, hum, peakLevel, wireSound } from './sound';

const HZ = 700;
const button = (page, name) => page.getByRole('button', { name, exact: true });
const badge = (page, state) => page.getByRole('button', { name: `Network: ${state}` });

test('check 6: with the server stopped, the badge shows Local and talk and messages go on', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer']);
  const [a, b] = await Promise.all(
    [owner, members[0]].map((as) => open({ as, hubId: hub.id, prepare: wireSound })),
  );
  for (const page of [a, b]) await radioReady(page);
  await badge(a, 'Cloud').click();
  const sheet = a.getByRole('dialog');
  await expect(sheet).toContainText(
    /In reach · 1.*Key GripOn this Wi-Fi.*Out of reach · 1.*Gaffer/,
  );
  await sheet.getByRole('button', { name: 'Close' }).click();

  await server.stop();
  for (const page of [a, b]) await expect(badge(page, 'Local, 1 in reach')).toBeVisible();
  const asked = a.waitForEvent('dialog');
  await a.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await hum(a, HZ);
  await hold(talkButton(a));
  await playsAt(b, HZ, 1);
  await expect(radioStatus(b)).toHaveText('First AD');
  await expect(radioStatus(a)).toContainText('Reaching 1 of 1');
  await hold(talkButton(b));
  await expect(radioStatus(b)).toHaveText('Channel busy: First AD');
  await expect.poll(() => peakLevel(b, TONES.refused.notes[0][0])).toBeGreaterThan(AUDIBLE);
  for (const page of [a, b]) await page.mouse.up();
  await playsAt(b, HZ, 0);

  for (const page of [a, b]) await page.getByRole('tab', { name: 'Messages' }).click();
  await button(a, /Production.*No messages/).click();
  await a.getByRole('textbox', { name: 'Message', exact: true }).fill('New marks');
  await button(a, 'Add photo').click();
  const chooser = a.waitForEvent('filechooser');
  await button(a, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'set.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto(400, 300) });
  await expect(a.getByRole('dialog')).toBeHidden();
  await button(a, 'Send').click();
  await expect(a.getByText('Delivered nearby', { exact: true })).toBeVisible();
  await button(b, /New marks.*1 unread/).click();
  await button(b, 'Photo').click();
  await expect(b.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 400);
  await button(b, 'Close').click();

  await server.start();
  await expect(a.getByText('· Sent')).toBeVisible();
  await expect(b.getByText('· Nearby')).toBeHidden();
  for (const page of [a, b]) await expect(page.getByRole('article')).toHaveText([/New marks/]);
});
