import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIosSession } from './ios-session';

const ports = (categories) =>
  categories.map((category) => ({ id: category, name: category, category }));

for (const [attached, inputs, output, kinds] of [
  ['nothing', [], 'Speaker', ['speaker']],
  ['Bluetooth', ['BluetoothHFP'], 'BluetoothHFP', ['speaker', 'bluetooth']],
  ['a USB-C headset and Bluetooth', ['BluetoothHFP', 'USBAudio'], 'USBAudio', ['usb', 'bluetooth']],
  ['headphones with no microphone', [], 'Headphones', ['wired']],
]) {
  test(`an iPhone with ${attached} offers ${kinds.join(' and ')}`, async () => {
    const session = createIosSession({
      getDevicesInfo: async () => ({
        availableInputs: ports(['MicrophoneBuiltIn', ...inputs]),
        currentOutputs: ports([output]),
      }),
    });
    assert.deepEqual(
      (await session.routes()).map(({ kind }) => kind),
      kinds,
    );
  });
}
