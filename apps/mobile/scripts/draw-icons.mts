import { resolve } from 'node:path';
import sharp from 'sharp';
import { markStrokes } from '../src/design-system/mark';
import { fixed, palettes } from '../src/design-system/tokens';

// Draws every icon from the app's mark. Run it again when the mark or its colours change.
const { action, onAccent } = palettes.dark;
const square = `<rect width="100" height="100" fill="${action}"/>`;
const disc = `<circle cx="50" cy="50" r="50" fill="${action}"/>`;

function mark(scale: number, ink = onAccent): string {
  const paths = markStrokes.map(({ d, width }) => `<path d="${d}" stroke-width="${width}"/>`);
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
    stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

const icons: [file: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, square + mark(0.7)],
  // Android lays this on the action colour, and may crop all but the middle three fifths.
  ['assets/adaptive-icon.png', 1024, mark(0.46)],
  ['assets/splash.png', 1024, disc + mark(0.62)],
  ['assets/notification-icon.png', 96, mark(1, fixed.white)],
  ['public/icons/round-192.png', 192, disc + mark(0.66)],
  ['public/icons/round-512.png', 512, disc + mark(0.66)],
  ['public/icons/square-512.png', 512, square + mark(0.62)],
];

for (const [file, pixels, drawing] of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${pixels}" height="${pixels}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(resolve(import.meta.dirname, '..', file));
}
