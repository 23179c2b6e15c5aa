import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstStep, stepWizard } from './wizard-steps';

/** Plays a script, in which a number is that many milliseconds passing. */
function play(...script) {
  let [state, now] = [firstStep, 0];
  for (const event of script.flat(Infinity)) {
    if (typeof event === 'number') now += event;
    else state = stepWizard(state, event, now);
  }
  return state;
}

const key = (code, down, { kind = 'plain', screenOff = false } = {}) => ({
  type: 'key',
  signal: { code, name: code, kind, down },
  screenOff,
});
const sound = (level, ms) => Array(ms / 100).fill([100, { type: 'level', level }]);
const speech = (ms) => sound(0.7, ms);
const choose = (kind) => ({ type: 'choose', button: { name: 'Key', kind, codes: ['a'] } });
const hold = (during, options) => [key('a', true, options), during, key('a', false)];

test('each button is listed once, with every code that its press sends', () => {
  const side = [key('228', true), 15, key('sonim', true, { kind: 'dedicated' }), 900];
  const { buttons } = play(side, key('24', true), 400, key('24', false), 500, side);
  assert.deepEqual(buttons, [
    { name: 'sonim', kind: 'dedicated', codes: ['228', 'sonim'] },
    { name: '24', kind: 'plain', codes: ['24'] },
  ]);
});

const trials = {
  'a key made for talking': ['dedicated', hold(speech(3000)), 'dedicated: dedicated,toggle'],
  'a foot switch': ['plain', hold(speech(3000)), 'holds: hold,toggle'],
  'a button that lets go at once': ['media', hold(20), 'noHold: toggle'],
  'a hold that never arrives': ['media', { type: 'noHold' }, 'noHold: toggle'],
  'a headset held with the screen on': ['media', hold(speech(3000)), 'unproven: toggle,hold'],
  'a headset held with the screen off': [
    'media',
    hold(speech(3000), { screenOff: true }),
    'holds: hold,toggle',
  ],
  'a key that repeats while held': [
    'plain',
    hold([speech(2000), key('a', true), key('b', false), 50]),
    'holds: hold,toggle',
  ],
  'a button that shorts the microphone, with a click at each end': [
    'plain',
    hold([speech(300), sound(0.05, 2500), speech(100)]),
    'mutes: toggle',
  ],
};

for (const [what, [kind, script, expected]] of Object.entries(trials)) {
  test(`the wizard’s verdict on ${what} is ${expected}`, () => {
    const { verdict } = play(choose(kind), speech(2000), script);
    assert.equal(`${verdict.finding}: ${verdict.modes}`, expected);
  });
}

test('a user who never speaks is not taken for a muted microphone', () => {
  assert.equal(play(choose('plain'), hold(3000)).verdict.finding, 'holds');
});

test('a mode that was ruled out cannot be chosen', () => {
  assert.equal(play(choose('plain'), hold(20), { type: 'test', mode: 'hold' }).step, 'mode');
});
