import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { searchMessages } from '@goodcheck/contracts/messages';
import { findMatches, parseQuery } from '@goodcheck/rules/search';
import sharp from 'sharp';
import { addCrew } from '../support/crew';
import { post } from '../support/messages';
import { download, upload } from '../support/photos';
import { startServer } from '../support/server';

const { SAMPLES_DIR } = process.env;
const withSamples = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

const server = await startServer();
after(server.close);
const { hub, owner } = await addCrew(server);

const photo = (name) => readFile(join(SAMPLES_DIR, 'photos', name));
const stored = async (name) => download(owner, await upload(owner, await photo(name)));
const orientations = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `orientation-${number}.jpg`);

/** The mean difference of two pictures' colours, from 0 to 255. */
async function distance(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) =>
      picture.resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

test(
  'real photos are stored at the right size, in sRGB, with no metadata',
  withSamples,
  async () => {
    for (const [name, size] of [
      ...orientations.map((name) => [name, '1200x1800']),
      ['android-gps.jpg', '2048x878'],
      ['gps-exif-xmp.jpg', '403x302'],
      ['iphone-p3-gainmap.jpg', '384x512'],
      ['progressive.jpg', '150x103'],
      ['cmyk.jpg', '150x103'],
      ['greyscale.jpg', '150x103'],
      ['wide-gamut-p3.jpg', '1000x800'],
      ['profile-swapped-primaries.jpg', '1000x1000'],
    ]) {
      const { width, height, space, exif, xmp, icc } = await sharp(await stored(name)).metadata();
      assert.deepEqual(
        [name, `${width}x${height}`, space, exif ?? xmp ?? icc],
        [name, size, 'srgb', undefined],
      );
    }
    await assert.rejects(stored('iphone.heic'), { code: 'unsupported_type' });
  },
);

test('real photos come out upright and in their own colours', withSamples, async () => {
  const result = async (name) => sharp(await stored(name));
  const original = async (name, options) => sharp(await photo(name), options);
  for (const name of orientations) {
    assert.ok((await distance(await result(name), await original(orientations[0]))) < 3, name);
  }
  assert.ok((await distance(await result('cmyk.jpg'), await original('cmyk.reference.png'))) < 30);
  assert.ok((await distance(await result('greyscale.jpg'), await original('greyscale.jpg'))) < 3);
  const swapped = 'profile-swapped-primaries.jpg';
  assert.ok((await distance(await result(swapped), await original(swapped))) < 8);
  assert.ok(
    (await distance(await result(swapped), await original(swapped, { ignoreIcc: true }))) > 30,
  );
});

test('the search cases hold on the server and on a device', withSamples, async () => {
  const [, ...lines] = (await readFile(join(SAMPLES_DIR, 'search-cases.tsv'), 'utf8'))
    .trim()
    .split('\n');
  const missed = [];
  for (const [q, text, expected] of lines.map((line) => line.split('\t'))) {
    const { id } = await post(owner, hub.id, { channelId: hub.channels[0].id, text });
    const { items } = await owner.api.call(searchMessages, {
      params: { id: hub.id },
      query: { q },
    });
    const found = items[0]?.id === id;
    assert.equal(findMatches(text, parseQuery(q)).length > 0, found, q);
    if (found !== (expected === 'yes')) missed.push(q);
  }
  assert.deepEqual(missed, ['moved'], 'Only one form of a verb does not find another');
});
