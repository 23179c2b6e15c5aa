import { fullUuid } from '@goodcheck/client/bluetooth/port';
import config from '../playwright.config';
import { addCrew } from '../support/crew';
import { expect, test } from './fixtures';
import { radioReady, radioStatus } from './radio-controls';

// Chromium on Linux keeps Web Bluetooth behind a flag.
const { launchOptions } = config.use;
const args = [...launchOptions.args, '--enable-blink-features=WebBluetooth'];
test.use({ launchOptions: { ...launchOptions, args } });

const address = '09:09:09:09:09:09';
const gopro = (id) => `b5f9${id}-aa8d-11e3-9046-0002a5d5c51b`;

/** A GoPro in Chromium's own Bluetooth emulator, which the user picks when the browser asks. */
async function emulateGoPro(browser, page) {
  const cdp = await browser.newBrowserCDPSession();
  const emulate = (command, params) => cdp.send(`BluetoothEmulation.${command}`, params);
  const serviceUuid = fullUuid('fea6');
  const written = [];
  await emulate('enable', { state: 'powered-on', leSupported: true });
  await emulate('simulatePreconnectedPeripheral', {
    address,
    name: 'GoPro 1234',
    manufacturerData: [],
    knownServiceUuids: [serviceUuid],
  });
  async function offerServices() {
    const { serviceId } = await emulate('addService', { address, serviceUuid });
    for (const id of ['0074', '0076', '0077']) {
      const properties = { write: true, notify: true };
      const added = await emulate('addCharacteristic', {
        serviceId,
        characteristicUuid: gopro(id),
        properties,
      });
      await emulate('addDescriptor', { ...added, descriptorUuid: fullUuid('2902') });
    }
  }
  await offerServices();
  for (const kind of ['GATT', 'Characteristic', 'Descriptor']) {
    cdp.on(
      `BluetoothEmulation.${kind.toLowerCase()}OperationReceived`,
      ({ data, ...operation }) => {
        if (data) written.push(Buffer.from(data, 'base64').toString('hex'));
        emulate(`simulate${kind}OperationResponse`, { ...operation, code: 0 }).catch(
          () => undefined,
        );
      },
    );
  }

  const chooser = await page.context().newCDPSession(page);
  await chooser.send('DeviceAccess.enable');
  chooser.on('DeviceAccess.deviceRequestPrompted', function pick({ id, devices: [device] }) {
    if (!device) return;
    chooser.off('DeviceAccess.deviceRequestPrompted', pick);
    void chooser.send('DeviceAccess.selectPrompt', { id, deviceId: device.id });
  });

  // The emulator cannot send a notification, so that one event is raised in the page.
  await page.evaluate(() => {
    const { prototype } = BluetoothRemoteGATTCharacteristic;
    const { startNotifications } = prototype;
    prototype.startNotifications = function () {
      window.notify = (bytes) => {
        const value = new DataView(Uint8Array.from(bytes).buffer);
        Object.defineProperty(this, 'value', { value, configurable: true });
        this.dispatchEvent(new Event('characteristicvaluechanged'));
      };
      return startNotifications.call(this);
    };
  });

  return {
    registrations: () => written.filter((hex) => hex === '02530a').length,
    send: (bytes) => page.evaluate((bytes) => window.notify(bytes), bytes),
    // The emulator forgets a device's services along with its link.
    dropLink: () => emulate('simulateGATTDisconnection', { address }).then(offerServices),
  };
}

test('a camera links through Web Bluetooth, and again after its link drops', async ({
  browser,
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({ as: owner, hubId: hub.id, path: '/settings/tally' });
  const camera = await emulateGoPro(browser, page);
  for (const name of ['Scan for cameras', 'GoPro 1234', 'Pair']) {
    await page.getByRole('button', { name }).click();
  }
  await expect.poll(camera.registrations).toBe(1);
  await camera.send([0x05, 0x93, 0x00, 0x0a, 0x01, 0x01]);
  await expect(page.getByText('A Cam · Recording')).toBeVisible();

  await camera.dropLink();
  await expect(page.getByText('A Cam · Unknown')).toBeVisible();
  await expect.poll(camera.registrations).toBe(2);
});

test('an enrolled media button holds the media session, and toggles the radio', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const profile = {
    headsetName: 'Buds',
    keyName: 'Play',
    codes: ['media:play-pause'],
    mode: 'toggle',
    deviceId: null,
  };
  const page = await open({
    as: owner,
    hubId: hub.id,
    stored: { headsets: { profiles: [profile] } },
    // Only the system can press a media button, so the test calls the handlers that it would.
    prepare: (page) =>
      page.addInitScript(() => {
        window.media = {};
        MediaSession.prototype.setActionHandler = (action, run) => (window.media[action] = run);
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
          return play.call(this).then(() => (window.media.seconds = this.duration));
        };
      }),
  });
  await radioReady(page);
  await expect.poll(() => page.evaluate(() => window.media.seconds ?? 0)).toBeGreaterThan(5);
  await page.evaluate(() => window.media.pause());
  await expect(radioStatus(page)).toContainText('You are on air');
  await page.evaluate(() => window.media.play());
  await radioReady(page);
});
