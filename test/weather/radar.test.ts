import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getRadar } from '@goodcheck/contracts/radar';
import { MINUTE } from '@goodcheck/rules/clock';
import sharp from 'sharp';
import { outage } from '../../dev/server/weather/service';
import { BURBANK, locate, startWeatherScene } from '../support/weather';

const { service, clock, addSite, close } = await startWeatherScene();
after(close);

const loopOf = ({ hub, owner }) => owner.api.call(getRadar, { params: { id: hub.id } });
const tileOf = ({ hub, owner }, time) =>
  owner.api.http.get(`/hubs/${hub.id}/radar/${time}`, {
    responseType: 'arraybuffer',
    validateStatus: null,
  });
const asked = (kind) => service.requests.filter(({ query }) => query.request === kind).length;

test('neighbouring hubs share one fetch of each listed frame, and nothing else is fetched', async (t) => {
  const sites = [await addSite(t), await addSite(t)];
  await locate(sites[1], { lat: BURBANK.lat - 0.02, lon: BURBANK.lon - 0.02 });
  const [{ frames, bounds }] = await Promise.all(sites.map(loopOf));
  assert.equal(Date.parse(frames.at(-1)) - Date.parse(frames[0]), 30 * MINUTE);
  assert.ok(Math.abs((bounds.west + bounds.east) / 2 - BURBANK.lon) < 0.3);
  assert.ok(Math.abs((bounds.south + bounds.north) / 2 - BURBANK.lat) < 0.3);

  const [tile] = await Promise.all(sites.map((site) => tileOf(site, frames[0])));
  assert.equal(tile.headers['content-type'], 'image/png');
  assert.equal((await sharp(tile.data).metadata()).hasAlpha, true);
  assert.equal((await tileOf(sites[0], '2020-01-01T00:00:00.000Z')).status, 404);
  assert.equal((await tileOf(sites[0], 'now&layers=other')).status, 400);
  assert.deepEqual([asked('GetCapabilities'), asked('GetMap')], [1, 1]);
});

test('missing radar is a refusal, never an empty picture, and is not remembered', async (t) => {
  const site = await addSite(t);
  const time = (await loopOf(site)).frames.at(-1);
  service.fault = (reply) => reply.send('<ServiceExceptionReport/>');
  assert.equal((await tileOf(site, time)).status, 502);
  service.fault = undefined;
  assert.equal((await tileOf(site, time)).status, 200);

  service.fault = outage;
  clock.advance(2 * MINUTE);
  await assert.rejects(loopOf(site), { code: 'radar_down' });
  await locate(site, { lat: -14.27, lon: -170.7 });
  await assert.rejects(loopOf(site), { code: 'no_radar' });
});
