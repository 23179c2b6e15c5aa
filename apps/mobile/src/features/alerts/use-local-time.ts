import type { Alert } from '@goodcheck/contracts/weather';
import { MINUTE } from '@goodcheck/rules/clock';
import { useNow } from '../../shell/use-now';
import { clockTime, dayName } from '../../shell/words';

function localTime(timestamp: string, now: number) {
  const at = Date.parse(timestamp);
  const day = dayName(at, now);
  if (day === 'Today') return clockTime(at);
  const midSentence = day === 'Tomorrow' || day === 'Yesterday' ? day.toLowerCase() : day;
  return `${clockTime(at)} ${midSentence}`;
}

/** Writes a time in this device's zone, with its day unless that is today. */
export function useLocalTime(): (timestamp: string) => string {
  const now = useNow(MINUTE);
  return (timestamp) => localTime(timestamp, now);
}

/** "until 3:45 PM", and from when if the hazard has yet to begin. */
export function useSpan({ onset, ends }: Alert): string {
  const now = useNow(MINUTE);
  const until = `until ${localTime(ends, now)}`;
  return Date.parse(onset) > now + MINUTE ? `from ${localTime(onset, now)} ${until}` : until;
}
