import { addCrew } from '../support/crew';
import { expect, test } from './fixtures';
import { AUDIBLE, hum, levelNow, peakLevel, SPOKEN, wireSound } from './sound';

/** A talker and a listener. `script` runs in the talker's page before the app does. */
async function openPair({ server, open }, script = () => undefined) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const prepare = async (page) => {
    await wireSound(page);
    await page.addInitScript(script);
  };
  return Promise.all([
    open({ as: owner, hubId: hub.id, prepare }),
    open({ as: members[0], hubId: hub.id, prepare: wireSound }),
  ]);
}

async function talk(talker, listener, hz) {
  await expect(talker.getByText('Channel clear')).toBeVisible();
  await hum(talker, hz);
  await talker.getByRole('button', { name: 'Push to talk' }).hover();
  await talker.mouse.down();
  await expect.poll(() => levelNow(listener, hz)).toBeGreaterThan(SPOKEN * 0.8);
}

test('sound keeps flowing while both pages collect garbage and freeze', async ({
  server,
  open,
}) => {
  const [talker, listener] = await openPair({ server, open });
  await talk(talker, listener, 700);

  for (const page of [talker, listener]) await page.requestGC();

  // A synchronous request holds a page's thread until the test answers it.
  const held = [];
  const freeze = (hz) => {
    if (hz) window.wiring.hum(hz);
    const request = new XMLHttpRequest();
    request.open('GET', '/freeze', false);
    request.send();
    return Math.max(...window.levelsInPage(window.wiring.outputs()[0].latest, 1100));
  };
  for (const page of [talker, listener]) await page.route('**/freeze', (route) => held.push(route));
  const levelOnWaking = listener.evaluate(freeze);
  await expect.poll(() => held.length).toBe(1);
  const talkerAwake = talker.evaluate(freeze, 1100);
  await expect.poll(() => held.length).toBe(2);
  await listener.workers()[0].evaluate(
    () =>
      new Promise((done) => {
        const post = MessagePort.prototype.postMessage;
        let frames = 0;
        MessagePort.prototype.postMessage = function (message) {
          post.call(this, message);
          if (++frames === 100) done();
        };
      }),
  );
  await held[0].fulfill();
  expect(await levelOnWaking).toBeGreaterThan(AUDIBLE);
  await held[1].fulfill();
  await talkerAwake;
});

test('a browser that cannot read a track talks through a worklet, also after losing its microphone', async ({
  server,
  open,
}) => {
  const [talker, listener] = await openPair({ server, open }, () => {
    delete window.MediaStreamTrackProcessor;
    const { getUserMedia } = navigator.mediaDevices;
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (window.unplugged) throw new DOMException('No device', 'NotFoundError');
      const stream = await getUserMedia(constraints);
      [window.track] = stream.getTracks();
      return stream;
    };
  });
  await talk(talker, listener, 700);

  await talker.evaluate(() => {
    window.unplugged = true;
    window.track.dispatchEvent(new Event('ended'));
  });
  await expect(talker.getByText('No microphone was found.')).toBeVisible();
  await expect(listener.getByText('Channel clear')).toBeVisible();
  await talker.mouse.up();

  await talker.evaluate(() => {
    window.unplugged = false;
    navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
  });
  await talk(talker, listener, 1100);
  await talker.mouse.up();

  const power = talker.getByRole('switch', { name: 'Radio power' });
  await power.click();
  await expect.poll(() => talker.evaluate(() => window.track.readyState)).toBe('ended');
  await expect(talker.getByText('Cloud')).toBeVisible();
  await power.click();
  await talk(talker, listener, 1500);
});

test('with the microphone denied and sound suspended, a tap anywhere lets a member listen', async ({
  server,
  open,
}) => {
  const [denied, other] = await openPair({ server, open }, () => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
    let tapped = false;
    addEventListener('pointerdown', () => (tapped = true), true);
    window.AudioContext = class extends AudioContext {
      constructor(options) {
        super(options);
        this.suspend();
      }
      resume = () => (tapped ? super.resume() : new Promise(() => undefined));
    };
  });
  await expect(denied.getByText('Tap to turn the radio on')).toBeVisible();
  await denied.getByRole('tab', { name: 'Radio' }).click();
  await expect(denied.getByText('The microphone is blocked.')).toBeVisible();
  await talk(other, denied, 900);
  expect(await peakLevel(denied, 900)).toBeGreaterThan(AUDIBLE);
});

test('sending starts from the press, not from when a busy page hears of it', async ({
  server,
  open,
}) => {
  const [talker, listener] = await openPair({ server, open }, () => {
    const speakWhileBusy = () => {
      window.wiring.hum(900);
      for (const end = performance.now() + 100; performance.now() < end;);
      window.wiring.hum(1300);
      for (const end = performance.now() + 100; performance.now() < end;);
    };
    addEventListener('pointerdown', speakWhileBusy, true);
  });
  await expect(async () => {
    await talker.mouse.up();
    await talk(talker, listener, 1300);
    expect(await peakLevel(listener, 900)).toBeGreaterThan(SPOKEN / 2);
  }).toPass();
});

test('the radio comes up although its Worker failed to load at first', async ({ server, open }) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({
    as: owner,
    hubId: hub.id,
    prepare: (page) => page.route('**/voice/worker.js', (route) => route.abort(), { times: 1 }),
  });
  await expect(page.getByText('Channel clear')).toBeVisible();
});
