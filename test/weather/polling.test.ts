import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { claimPolls } from '@goodcheck/api/lib/weather/polls';
import { startTrial } from '@goodcheck/contracts/billing';
import { acknowledgeAlert, listAcks } from '@goodcheck/contracts/weather';
import { HOUR, MINUTE, SECOND } from '@goodcheck/rules/clock';
import { update, warning } from '../../dev/server/weather/bulletins';
import { openWeatherService, outage } from '../../dev/server/weather/service';
import { addCrew, join } from '../support/crew';
import { startServer } from '../support/server';
import { openSocket } from '../support/socket';
import { until } from '../support/until';
import { locate, startWeatherScene } from '../support/weather';

const { server, service, clock, poll, addSite, close } = await startWeatherScene();
after(close);

const inHours = (hours) => new Date(clock.now() + hours * HOUR).toISOString();
const pointsAsked = () => service.requests.map(({ query }) => query.point);

test('two servers ask once for two hubs at one point, each five minutes, and say who asks', async (t) => {
  const { DATABASE_URL } = server.ctx.settings;
  t.after((await startServer({ clock, env: { ...service.env, DATABASE_URL } })).close);
  const sites = [await addSite(t), await addSite(t)];
  service.active = [warning(clock.now())];
  await poll(SECOND);
  await poll(4 * MINUTE);
  assert.deepEqual(pointsAsked(), ['34.1808,-118.309']);
  assert.match(service.requests[0].headers['user-agent'], /^Goodcheck .*radio@goodcheck.test/);
  for (const { list } of sites) assert.equal((await list()).items.length, 1);
  await poll(MINUTE);
  assert.equal(service.requests.length, 2);
});

test('the service’s own id acknowledges a storm at each of the user’s hubs, for them alone', async (t) => {
  const [ours, theirs] = [await addSite(t), await addSite(t)];
  await join(theirs.owner, theirs.hub.id, ours.owner);
  service.active = [warning(clock.now())];
  await poll(SECOND);
  await ours.owner.api.call(acknowledgeAlert, { params: { id: service.active[0].id } });
  const lists = await Promise.all([ours.list(), theirs.list(ours.owner), theirs.list()]);
  assert.deepEqual(
    lists.map(({ items }) => items[0].acked),
    [true, true, false],
  );
});

test('a Free hub is not polled until it has Pro', async (t) => {
  await addSite(t);
  await poll(SECOND);
  const free = await addCrew(server);
  const params = { id: free.hub.id };
  t.after(() => locate(free, { lat: null, lon: null }));
  await locate(free, { lat: 40, lon: -100 });
  assert.deepEqual(await claimPolls(server.ctx, 10), []);
  await poll(SECOND);
  assert.equal(service.requests.length, 1);
  await assert.rejects(free.owner.api.http.get(`/hubs/${params.id}/alerts`), {
    code: 'plan_limit',
  });
  await free.owner.api.call(startTrial, { params });
  await poll(SECOND);
  assert.equal(pointsAsked().at(-1), '40,-100');
});

test('acknowledgments carry over updates, and only a rise in severity asks again', async (t) => {
  const { hub, owner, members, list } = await addSite(t);
  const [member] = members;
  const socket = await openSocket(server, member, hub.id);
  async function serve(message) {
    service.active = [message];
    // A move brings the next poll forward. Five silent minutes would close the socket.
    await locate({ hub, owner }, { lat: 30 + service.requests.length, lon: -100 });
    await poll(SECOND / 2);
    await socket.flush();
    return (await list(member)).items.map(({ eventId, acked }) => ({ id: eventId, acked }));
  }
  const reissue = (changes) => serve(update(clock.now(), service.active[0], changes));

  const first = warning(clock.now());
  const [{ id }] = await serve(first);
  const acks = async () =>
    (await owner.api.call(listAcks, { params: { eventId: id } })).items.length;
  const bare = await fetch(`${server.url}/v1/alerts/${id}/ack`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}` },
  });
  assert.equal(bare.status, 200);
  assert.deepEqual(await reissue(), [{ id, acked: true }]);
  assert.deepEqual(await reissue(), [{ id, acked: true }]);
  assert.equal(await acks(), 1);

  assert.deepEqual(await reissue({ severity: 'Extreme' }), [{ id, acked: false }]);
  await member.api.call(acknowledgeAlert, { params: { id }, body: { severity: 'Severe' } });
  await assert.rejects(member.api.call(acknowledgeAlert, { params: { id: first.id } }), {
    code: 'not_found',
  });
  assert.equal(await acks(), 0, 'an answer to the milder alert does not count');
  await until(() => socket.all('alert.new').at(-1).severity === 'Extreme');
  assert.equal(socket.all('alert.new').length, 2);
});

test('through an outage an alert lasts to `ends`, or else to `expires`, marked stale', async (t) => {
  const { list } = await addSite(t);
  const [expires, ends] = [inHours(1), inHours(15)];
  service.active = [
    warning(clock.now(), { expires, ends }),
    warning(clock.now(), { expires, ends: null }),
  ];
  await poll(SECOND);
  const fresh = await list();
  assert.deepEqual([fresh.items.length, fresh.staleSince], [2, null]);

  service.fault = outage;
  await poll(8 * HOUR);
  const { items, staleSince } = await list();
  assert.deepEqual([items.map((item) => item.ends), staleSince], [[ends], fresh.checkedAt]);

  for (let wait = 0; wait < 4; wait++) await poll(6 * SECOND);
  assert.equal(service.requests.length, 4, 'it tries twice more, then waits for the next round');
  service.fault = undefined;
  await poll();
  assert.equal((await list()).staleSince, null);
});

test('an answer that hangs times out', async (t) => {
  const { list } = await addSite(t);
  service.fault = (reply) => reply;
  await until(async () => {
    clock.advance(SECOND);
    return (await list()).staleSince;
  });
});

test('a redirect to another host is not followed', async (t) => {
  const { list } = await addSite(t);
  const elsewhere = await openWeatherService(clock);
  t.after(elsewhere.close);
  service.fault = (reply, { url }) => reply.redirect(elsewhere.env.NWS_URL + url, 301);
  await poll(SECOND);
  assert.ok((await list()).staleSince);
  assert.equal(elsewhere.requests.length, 0);
});

test('a move is polled at once and leaves the old alerts behind; abroad is "not covered"', async (t) => {
  const site = await addSite(t);
  service.active = [warning(clock.now())];
  await poll(SECOND);
  await locate(site, { lat: 51.5, lon: -0.12 });
  await poll(SECOND);
  const { items, covered, staleSince } = await site.list();
  assert.deepEqual([items, covered, staleSince], [[], false, null]);
});
