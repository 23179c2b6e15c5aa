import { HOUR, MINUTE } from '@goodcheck/rules/clock';
import sharp from 'sharp';

const FRAME_MS = 2 * MINUTE;
const FRAMES = 60;
const CROSSING_MS = 12 * HOUR;

/** From drizzle to hail, as the real radar paints them. */
const shades = ['#4E7EB2', '#56CAB0', '#0DBF13', '#0A7B0D', '#FFE200', '#FF7C00', '#E80000'];
/** Each cell's place and size, in a picture 100 across, and how many shades it reaches. */
const cells = [
  [38, 62, 7, 4],
  [42, 56, 6, 5],
  [46, 50, 6, 7],
  [48, 42, 5, 6],
  [53, 35, 5, 3],
  [24, 40, 4, 2],
] as const;

export function capabilitiesAt(now: number): string {
  const newest = Math.floor(now / FRAME_MS) - 1;
  const stamps = Array.from({ length: FRAMES }, (_, back) =>
    new Date((newest - back) * FRAME_MS).toISOString(),
  );
  return `<WMS_Capabilities version="1.3.0"><Capability><Layer>
    <Dimension name="time" units="ISO8601">${stamps.reverse().join()}</Dimension>
  </Layer></Capability></WMS_Capabilities>`;
}

/** A line of storms that starts near the middle of any tile and drifts east. */
export function drawStorms(pixels: number, sinceStartMs: number): Promise<Buffer> {
  const drift = ((sinceStartMs % (CROSSING_MS / 4)) / CROSSING_MS) * 100;
  const blobs = shades.flatMap((shade, depth) =>
    cells
      .filter(([, , , reach]) => depth < reach)
      .map(([x, y, size, reach]) => {
        const outline = Array.from({ length: 48 }, (_, step) => {
          const turn = (step / 24) * Math.PI;
          const ragged =
            1 + 0.12 * Math.sin(3 * turn + x) + 0.07 * Math.sin(7 * turn + depth + drift);
          const far = size * (1 - depth / reach) * ragged;
          return `${x + drift + far * (0.7 * Math.cos(turn) - 0.3 * Math.sin(turn))},${y + far * Math.sin(turn)}`;
        });
        return `<polygon points="${outline.join(' ')}" fill="${shade}"/>`;
      }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}"
    height="${pixels}" shape-rendering="crispEdges">${blobs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
