import { MINUTE } from '@goodcheck/rules/clock';

const LOOP_MS = 30 * MINUTE;

/** The times that a WMS capabilities document lists, oldest first. Throws if there are none. */
export function readFrames(capabilities: string): string[] {
  const [, list = ''] = /<Dimension\s[^<>]*?name="time"[^<>]*>([^<]*)/.exec(capabilities) ?? [];
  return list
    .split(',')
    .map((stamp) => new Date(stamp.trim()).toISOString())
    .sort();
}

/** The half hour up to the newest frame. */
export function loopOf(frames: string[]): string[] {
  const newest = Date.parse(frames.at(-1) ?? '');
  return frames.filter((time) => newest - Date.parse(time) <= LOOP_MS);
}
