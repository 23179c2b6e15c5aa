import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelColour } from '@goodcheck/contracts/channels';
import { palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const shifted = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...shifted) / Math.min(...shifted);
}

const accents = ['action', 'good', 'warning', 'danger', 'info', ...channelColour.options];
const pairs = [
  ...['text', 'quiet', ...accents].flatMap((ink) =>
    ['page', 'card', 'raised'].map((ground) => [ink, ground]),
  ),
  ...accents.map((ground) => ['onAccent', ground]),
];

for (const [theme, palette] of Object.entries(palettes)) {
  test(`all text reaches 7:1 in the ${theme} theme`, () => {
    assert.deepEqual(
      pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 7),
      [],
    );
  });
}
