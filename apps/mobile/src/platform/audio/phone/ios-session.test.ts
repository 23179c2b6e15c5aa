import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createIosSession } from './ios-session';

const ports = (categories) =>
  categories.map((category) => ({ id: category, name: category, category }));

function openIphone(inputs = [], output = 'Speaker') {
  const listeners = [];
  let lastAsked;
  const iphone = {
    output,
    moveTo(next) {
      iphone.output = next;
      listeners.forEach((listener) => queueMicrotask(listener));
    },
  };
  const manager = {
    addSystemEventListener: (_name, listener) => listeners.push(listener),
    setInputDevice: async (id) => (iphone.input = id),
    setAudioSessionOptions({ iosOptions }) {
      const asked = iosOptions.includes('defaultToSpeaker') ? 'Speaker' : 'Receiver';
      if (asked !== lastAsked) iphone.moveTo((lastAsked = asked));
    },
    getDevicesInfo: async () => ({
      availableInputs: ports(['MicrophoneBuiltIn', ...inputs]),
      currentOutputs: ports([iphone.output]),
    }),
  };
  return { iphone, session: createIosSession(manager, true) };
}

for (const [attached, inputs, output, kinds] of [
  ['nothing', [], 'Speaker', ['speaker', 'earpiece']],
  ['Bluetooth', ['BluetoothHFP'], 'BluetoothHFP', ['speaker', 'earpiece', 'bluetooth']],
  ['a USB-C headset and Bluetooth', ['BluetoothHFP', 'USBAudio'], 'USBAudio', ['usb', 'bluetooth']],
  ['headphones with no microphone', [], 'Headphones', ['wired']],
]) {
  test(`an iPhone with ${attached} offers ${kinds.join(' and ')}`, async () => {
    const { session } = openIphone(inputs, output);
    assert.deepEqual(
      (await session.routes()).map(({ kind }) => kind),
      kinds,
    );
  });
}

for (const [kind, output] of [
  ['speaker', 'Speaker'],
  ['earpiece', 'Receiver'],
]) {
  test(`an iPhone's sound stays at the chosen ${kind} when a call connects`, async () => {
    const { iphone, session } = openIphone();
    await session.choose((await session.routes()).find((route) => route.kind === kind));
    assert.deepEqual([iphone.input, iphone.output], ['MicrophoneBuiltIn', output]);
    await setImmediate();

    iphone.moveTo('Receiver');
    await setImmediate();
    assert.equal(iphone.output, output);
  });
}
