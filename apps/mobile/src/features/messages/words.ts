import type { Message } from '@goodcheck/contracts/messages';
import { DateTime } from 'luxon';

export const clockTime = (at: number): string =>
  DateTime.fromMillis(at).toLocaleString(DateTime.TIME_SIMPLE);

export function dayName(at: number, now: number): string {
  const day = DateTime.fromMillis(at);
  const today = DateTime.fromMillis(now);
  if (day.hasSame(today, 'day')) return 'Today';
  if (day.hasSame(today.minus({ days: 1 }), 'day')) return 'Yesterday';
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

export const oneLine = ({ text }: Pick<Message, 'text'>): string =>
  text ? text.replace(/\s+/g, ' ') : 'Photo';
