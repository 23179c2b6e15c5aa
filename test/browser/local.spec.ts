import { TONES } from '@goodcheck/client/voice/tones';
import sharp from 'sharp';
import { addCrew } from '../support/crew';
import { cameraPhoto, describePhoto } from '../support/photos';
import { locate } from '../support/weather';
import { expect } from './fixtures';
import { hold, playsAt, radioReady, radioStatus, talkButton } from './radio-controls';
import { AUDIBLE, hum, peakLevel, wireSound } from './sound';
import { test } from './with-weather';

const HZ = 700;
const button = (page, name) => page.getByRole('button', { name, exact: true });
const badge = (page, state) => page.getByRole('button', { name: `Network: ${state}` });

async function sendPhoto(page, buffer) {
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'set.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Send').click();
}

/** Keeps in `blobs` the bytes behind each address that the page makes for a picture. */
const noteBlobs = (page) =>
  page.evaluate(() => {
    const addressOf = URL.createObjectURL.bind(URL);
    window.blobs = new Map();
    URL.createObjectURL = (blob) => {
      const address = addressOf(blob);
      window.blobs.set(address, blob);
      return address;
    };
  });

/** Sets `linked` at a peer's first word. No screen lists a user's own other devices. */
const noteLink = (page) =>
  page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      createDataChannel(label, options) {
        const channel = super.createDataChannel(label, options);
        channel.addEventListener('message', () => Object.assign(window, { linked: true }));
        return channel;
      }
    };
  });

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

  await noteBlobs(b);
  for (const page of [a, b]) await page.getByRole('tab', { name: 'Messages' }).click();
  await button(a, /Production.*No messages/).click();
  await a.getByRole('textbox', { name: 'Message', exact: true }).fill('New marks');
  await sendPhoto(a, await cameraPhoto(400, 300));
  await expect(a.getByText('Delivered nearby', { exact: true })).toBeVisible();
  await button(b, /New marks.*1 unread/).click();
  await button(b, 'Photo').click();
  const picture = b.getByRole('dialog').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 400);
  const received = await picture.evaluate(async ({ src }) => [
    ...new Uint8Array(await window.blobs.get(src).arrayBuffer()),
  ]);
  expect(await describePhoto(Buffer.from(received))).toMatchObject({ width: 400, tagged: false });
  await button(b, 'Close').click();

  await server.start();
  await expect(a.getByText('· Sent')).toBeVisible();
  await expect(b.getByText('· Nearby')).toBeHidden();
  for (const page of [a, b]) await expect(page.getByRole('article')).toHaveText([/New marks/]);
});

test('Local says when nobody is in reach, and why large photos, calls and weather must wait', async ({
  server,
  open,
}) => {
  const crew = await addCrew(server, ['Key Grip'], { pro: true });
  await locate(crew);
  // A browser is Local only while it has a link: here, to the same user's other device.
  const [page] = await Promise.all(
    [1, 2].map(() => open({ as: crew.owner, hubId: crew.hub.id, prepare: noteLink })),
  );
  await radioReady(page);
  await expect.poll(() => page.evaluate(() => 'linked' in window)).toBe(true);
  await server.stop();
  await expect(radioStatus(page)).toContainText('Nobody in reach');
  await badge(page, 'Local, 0 in reach').click();
  await expect(page.getByRole('dialog')).toContainText(/Nobody is in reach.*hotspot/);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const show = (name) => page.getByRole('tab', { name }).click();
  await show('Calls');
  await expect(page.getByText('Calls need the internet. In Local mode')).toBeVisible();
  await show('Alerts');
  await expect(page.getByText('Weather can’t refresh in Local mode')).toBeVisible();

  await show('Messages');
  await button(page, /Production.*No messages/).click();
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const grain = sharp({ create: { width: 2048, height: 2048, channels: 3, noise } });
  await sendPhoto(page, await grain.jpeg().toBuffer());
  await expect(page.getByText('Over 2 MB: needs the internet')).toBeVisible();
});
