import { createRequire } from 'node:module';
import { getHub } from '@goodcheck/contracts/hubs';
import sharp from 'sharp';
import { warning } from '../../dev/server/weather/bulletins';
import { outage } from '../../dev/server/weather/service';
import { addCrew } from '../support/crew';
import { locate } from '../support/weather';
import { expect } from './fixtures';
import { hold, playsAt, radioReady, talkButton } from './radio-controls';
import { hum, wireSound } from './sound';
import { test } from './with-weather';

// The app is CommonJS.
const { palettes } = createRequire(import.meta.url)('@goodcheck/mobile/design-system/tokens');

const button = (page, name) => page.getByRole('button', { name, exact: true });
const modal = (page) => page.getByRole('dialog', { name: 'Weather alert' });

const is = (colour) => (pixel) => `#${pixel.toString('hex').toUpperCase()}` === colour;
const paints = {
  sea: is(palettes.dark.water),
  polygon: is(palettes.dark.danger),
  radar: ([red, green, blue]) => green > 2 * red && green > 2 * blue,
};

/** What a screenshot of the map shows, by its colours. Land and the pin are looked for at the hub. */
async function drawnOn(page) {
  const shot = await page.getByRole('region', { name: /map/i }).screenshot();
  const { data, info } = await sharp(shot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Array.from({ length: data.length / 3 }, (_, at) =>
    data.subarray(3 * at, 3 * at + 3),
  );
  const middle = (info.height >> 1) * info.width + (info.width >> 1);
  const sample = pixels.filter((_, at) => at % 3 === 0);
  return [
    ...Object.keys(paints).filter((name) => sample.filter(paints[name]).length > 20),
    ...(pixels.slice(middle + 20, middle + 100).some(is(palettes.dark.card)) ? ['land'] : []),
    ...(is(palettes.dark.text)(pixels[middle]) ? ['pin'] : []),
  ];
}

test('check 9: a Severe alert blocks every member, and the admin sees each acknowledgment', async ({
  server,
  open,
  weather,
}) => {
  const crew = await addCrew(server, ['Key Grip'], { pro: true });
  await locate(crew);
  const [admin, grip] = await Promise.all(
    [crew.owner, ...crew.members].map((as) => open({ as, hubId: crew.hub.id, prepare: wireSound })),
  );
  await Promise.all([admin, grip].map(radioReady));
  await hum(admin, 600);
  await hold(talkButton(admin));

  weather.active = [warning(Date.now())];
  for (const page of [admin, grip]) await expect(modal(page)).toContainText('Move indoors');
  // The button that it covers lets go, and its own takes over.
  await radioReady(modal(grip));
  await admin.mouse.up();
  await hold(talkButton(modal(admin)));
  await playsAt(grip, 600, 1);
  await admin.mouse.up();

  await button(admin, 'Acknowledge').click();
  await admin.getByRole('tab', { name: 'Alerts' }).click();
  const roll = admin.getByRole('list', { name: 'Acknowledgments' }).getByRole('listitem');
  await expect(roll).toHaveText([/Key Grip.*Not yet/, /First AD.*\d:\d\d/]);

  await grip.keyboard.press('Escape');
  await expect(modal(grip)).toBeVisible();
  await grip.reload();
  await button(grip, 'Acknowledge').click();
  await expect(modal(grip)).toBeHidden();
  await expect(admin.getByText('2 of 2 acknowledged')).toBeVisible();

  weather.fault = outage;
  await expect(admin.getByText(/not answering.*stale since/)).toBeVisible();
  await expect(admin.getByRole('article', { name: 'Severe Thunderstorm Warning' })).toBeVisible();
});

test('the map draws land, pin, polygon and radar, and asks no host but ours', async ({
  server,
  open,
  weather,
}) => {
  const crew = await addCrew(server, [], { pro: true });
  weather.active = [warning(Date.now())];
  await locate(crew);
  const origins = new Set();
  const page = await open({
    as: crew.owner,
    hubId: crew.hub.id,
    // Else the content policy would stop a stray request before it could be seen.
    bypassCSP: true,
    prepare: (opening) =>
      opening.context().route(/^http/, (route) => {
        const { origin } = new URL(route.request().url());
        origins.add(origin);
        return origin === server.url ? route.continue() : route.abort();
      }),
  });
  await button(page, 'Acknowledge').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await button(page, 'Open radar').click();
  await button(page, 'Pause').click();

  const caption = page.getByText(/^Radar · /).filter({ visible: true });
  const paused = await caption.textContent();
  await button(page, 'Next frame').click();
  await expect(caption).not.toHaveText(paused);
  await expect.poll(() => drawnOn(page)).toEqual(['sea', 'polygon', 'radar', 'land', 'pin']);
  expect([...origins]).toEqual([server.url]);
});

test('with no server, the base map still loads and the screen says what it lacks', async ({
  server,
  open,
}) => {
  const crew = await addCrew(server, [], { pro: true });
  await locate(crew);
  const page = await open({ as: crew.owner, hubId: crew.hub.id, serviceWorkers: 'allow' });
  await radioReady(page);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await server.stop();

  await page.getByRole('tab', { name: 'Alerts' }).click();
  for (const words of [
    /can’t refresh while you are offline/,
    'Radar unavailable',
    'Alerts may be missing',
  ])
    await expect(page.getByText(words)).toBeVisible();

  await button(page, 'Hub location').click();
  await expect.poll(() => drawnOn(page)).toEqual(['sea', 'land']);
});

test('an admin sets the location by pasting, from the device, and by dragging the pin', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server, [], { pro: true });
  const page = await open({
    as: owner,
    hubId: hub.id,
    path: '/alerts',
    permissions: ['geolocation'],
    geolocation: { latitude: 35.2, longitude: -97.4, accuracy: 5000 },
  });
  const field = page.getByLabel('Coordinates or map link');
  await expect(page.getByText('Set hub location')).toBeVisible();
  await button(page, 'Set location').click();
  await field.fill('34.1808, 118.309');
  await expect(page.getByText('minus sign missing')).toBeVisible();
  await button(page, 'Save location').click();
  await expect(page.getByText('This place is not covered')).toBeVisible();

  await button(page, 'Hub location').click();
  await button(page, 'Use my location').click();
  await expect(field).toHaveValue('35.2000, -97.4000');
  await expect(page.getByText('This may be 3 mi out')).toBeVisible();
  const pin = page.getByLabel('Hub pin');
  await hold(pin);
  const { x, y } = await pin.boundingBox();
  await page.mouse.move(x + 100, y - 40, { steps: 3 });
  await page.mouse.up();
  await button(page, 'Save location').click();
  await expect(page.getByText('No active alerts')).toBeVisible();
  const { lat, lon } = await owner.api.call(getHub, { params: { id: hub.id } });
  expect([lat > 35.25, lon > -97.3]).toEqual([true, true]);
});

test('a call can be answered over the modal, which is back when it ends', async ({
  server,
  weather,
  open,
}) => {
  const crew = await addCrew(server, ['Key Grip'], { pro: true });
  const a = await open({ as: crew.owner, hubId: crew.hub.id, path: '/people' });
  const b = await open({ as: crew.members[0], hubId: crew.hub.id });
  weather.active.push(warning(Date.now()));
  await locate(crew);
  await expect(modal(b)).toBeVisible();
  await button(a, 'Acknowledge').click();
  await button(a, 'Whisper Key Grip').click();
  await button(b, 'Accept').click();
  await expect(b.getByRole('dialog', { name: 'Call' })).toContainText('Warning');
  await button(b, 'Hang up').click();
  await button(b, 'Acknowledge').click();
  await expect(modal(b)).toBeHidden();
});
