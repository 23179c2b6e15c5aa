import type { Channel } from '@goodcheck/contracts/channels';
import { DAY, HOUR, MINUTE } from '@goodcheck/rules/clock';
import { DateTime, Duration } from 'luxon';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const channelTitle = ({ order, name }: Channel): string => `${order} ${name}`;

export const clockTime = (at: number): string =>
  DateTime.fromMillis(at).toLocaleString(DateTime.TIME_SIMPLE).replace(' ', '\u00A0');

export function dayName(at: number, now: number): string {
  const day = DateTime.fromMillis(at);
  const today = DateTime.fromMillis(now);
  if (day.hasSame(today, 'day')) return 'Today';
  if (day.hasSame(today.minus({ days: 1 }), 'day')) return 'Yesterday';
  if (day.hasSame(today.plus({ days: 1 }), 'day')) return 'Tomorrow';
  return day.toLocaleString(
    day.hasSame(today, 'year')
      ? { weekday: 'short', month: 'short', day: 'numeric' }
      : DateTime.DATE_MED,
  );
}

/** The time for today, and the day for anything earlier. */
export function timeOrDay(at: number, now: number): string {
  const day = dayName(at, now);
  return day === 'Today' ? clockTime(at) : day;
}

export const shortDate = (timestamp: string): string =>
  DateTime.fromISO(timestamp).toLocaleString(DateTime.DATE_MED);

export function ago(ms: number): string {
  if (ms < MINUTE) return 'just now';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  if (ms < DAY) return `${Math.floor(ms / HOUR)} h ago`;
  return `${counted(Math.floor(ms / DAY), 'day')} ago`;
}

export const stopwatch = (ms: number): string =>
  Duration.fromMillis(Math.max(0, ms)).toFormat(ms < HOUR ? 'm:ss' : 'h:mm:ss');
